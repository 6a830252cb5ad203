import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { FixScreen } from '../screens/fix/FixScreen';
import { GuidedHelpScreen } from '../screens/help/GuidedHelpScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { InstructionScreen } from '../screens/help/InstructionScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LandlineScreen } from '../screens/landline/LandlineScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MeasurementSessionScreen } from '../screens/optimize/MeasurementSessionScreen';
import { OptimizeWifiScreen } from '../screens/optimize/OptimizeWifiScreen';
import { PromotionDetailsScreen } from '../screens/promotions/PromotionDetailsScreen';
import { PromotionsScreen } from '../screens/promotions/PromotionsScreen';
import { RouterScreen } from '../screens/router/RouterScreen';
import { ShareWifiScreen } from '../screens/share/ShareWifiScreen';
import { CaseScreen } from '../screens/support/CaseScreen';
import { ContactSupportScreen } from '../screens/support/ContactSupportScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { SetupWizardScreen } from '../screens/wizard/SetupWizardScreen';

export const TABS = [
  { name: 'Home', screen: HomeScreen, label: 'home', icon: 'home-outline' },
  { name: 'Help', screen: HelpScreen, label: 'help', icon: 'lifebuoy' },
  {
    name: 'Router',
    screen: RouterScreen,
    label: 'router',
    icon: 'router-wireless',
  },
  {
    name: 'Support',
    screen: SupportScreen,
    label: 'support',
    icon: 'headset',
  },
  { name: 'More', screen: MoreScreen, label: 'more', icon: 'menu' },
] as const;

/** These open in whichever tab the customer is, so Back retraces their way. */
export const SHARED_SCREENS = {
  Analysis: AnalysisScreen,
  Fix: FixScreen,
  GuidedHelp: GuidedHelpScreen,
  Instruction: InstructionScreen,
  SetupWizard: SetupWizardScreen,
  Landline: LandlineScreen,
  ShareWifi: ShareWifiScreen,
  OptimizeWifi: OptimizeWifiScreen,
  MeasurementSession: MeasurementSessionScreen,
  Promotions: PromotionsScreen,
  PromotionDetails: PromotionDetailsScreen,
  ContactSupport: ContactSupportScreen,
  Case: CaseScreen,
};
