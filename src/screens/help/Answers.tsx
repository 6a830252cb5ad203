import type { HelpAnswer } from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/Layout';
import { usePalette } from '../../theme';

interface Props {
  answers: HelpAnswer[];
  onAnswer(answer: HelpAnswer): void;
}

export function Answers({ answers, onAnswer }: Props) {
  const { primary } = usePalette();
  return (
    <Column>
      {answers.map((answer, index) => (
        <Card compact key={index} onPress={() => onAnswer(answer)}>
          <Row>
            <Fill>
              <AppText strong>{answer.label}</AppText>
            </Fill>
            <Icon name="chevron-right" color={primary.text} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
