import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCampus } from '../campuses/use-campus';
import { OperatorContact } from '../operator/operator-contact';
import { OwnReportList } from '../reports/own-report-list';
import { AnswerList } from './answer-list';
import type { HelpAnswer } from './help-answers';

export function HelpScreen({ answers, smsText }: { answers: HelpAnswer[]; smsText?: string }): ReactElement {
  const { operatorSmsNumber } = useCampus();

  return (
    <Screen navigation="back" title="Help">
      <View style={{ gap: spacing.xxl }}>
        <OperatorContact campusPhone={operatorSmsNumber} smsText={smsText} />
        <OwnReportList />
        <AnswerList answers={answers} />
      </View>
    </Screen>
  );
}
