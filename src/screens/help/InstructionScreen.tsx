import { Screen } from '../../components/Screen';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { InstructionView } from './InstructionView';
import { MissingHelp } from './MissingHelp';

export function InstructionScreen({ route }: ScreenProps<'Instruction'>) {
  const { t } = useTranslation();
  const { instructions } = useObserved(useServices().help.content);
  const instruction = instructions.find(
    ({ id }) => id === route.params.instructionId,
  );
  return instruction ? (
    <Screen key={instruction.id} title={t('help.instruction')}>
      <InstructionView instruction={instruction} />
    </Screen>
  ) : (
    <MissingHelp />
  );
}
