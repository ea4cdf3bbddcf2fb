import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { DateRow } from '@Components/Form/DateRow';
import { TextField } from '@Components/Form/TextField';
import { delegateTask } from '@Domain/Clarify/clarifyCommands';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@Domain/Time/localDate';
import { useToday } from '@Hooks/useTime';

import { StepLayout, type StepProps } from './StepLayout';

export function DelegateStep({ applyDecision, ...layoutProps }: StepProps): ReactNode {
  const today = useToday();
  const [name, setName] = useState('');
  const [followUpDate, setFollowUpDate] = useState<LocalDate | undefined>(
    addDays(today, DAYS_PER_WEEK),
  );

  function submitAnswers(): void {
    const answers = { assigneeName: name.trim() || undefined, followUpDate };
    applyDecision((task, { now }) => delegateTask(task, answers, now));
  }

  return (
    <StepLayout
      {...layoutProps}
      question="Hand it over"
      hasUnsavedInput={name.trim() !== ''}
      footer={<Button label="Move to Waiting For" onPress={submitAnswers} />}
    >
      <TextField
        label="Who will do it?"
        placeholder="A person or a company"
        autoCapitalize="words"
        value={name}
        onChangeText={setName}
      />
      <ListGroup>
        <DateRow
          title="Follow up"
          icon="alarm-outline"
          date={followUpDate}
          onChange={setFollowUpDate}
          onClear={() => setFollowUpDate(undefined)}
        />
      </ListGroup>
    </StepLayout>
  );
}
