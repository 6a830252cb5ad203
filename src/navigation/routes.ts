import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FixId } from '../../contract/problems';

/** What the customer has already told or tried, passed on to Support. */
export interface SupportContext {
  topic?: string;
  notes?: string[];
}

export type Routes = {
  Tabs: undefined;
  Welcome: undefined;
  /** Signs in and links the customer number as needed, then goes back. */
  SignIn: undefined;

  HomeTab: undefined;
  HelpTab: undefined;
  RouterTab: undefined;
  SupportTab: undefined;
  MoreTab: undefined;

  Home: undefined;
  Help: undefined;
  Router: undefined;
  Support: undefined;
  More: undefined;

  Analysis: undefined;
  Fix: { fixId: FixId };
  GuidedHelp: { topicId: string };
  Instruction: { instructionId: string };
  SetupWizard: undefined;
  Landline: undefined;
  ShareWifi: undefined;
  OptimizeWifi: undefined;
  MeasurementSession: { sessionId: string };
  Promotions: undefined;
  PromotionDetails: { promotionId: string };
  /** A new case for a linked customer; sign-in and the hotline for a guest. */
  ContactSupport: SupportContext | undefined;
  Case: { caseId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
