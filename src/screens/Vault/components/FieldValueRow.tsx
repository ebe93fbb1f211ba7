import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { DetailRow, IconButton, showToast, Text } from '../../../components';
import type { Deadline } from '../../../domain/items/deadlines';
import type { FieldDefinition } from '../../../domain/items/fields';
import { getDialableNumber } from '../../../domain/items/identifiers';
import type { DisplayField } from '../text/displayFields';
import { CopyFieldButton } from './CopyFieldButton';
import { DeadlineTag } from './DeadlineTag';

function IdentifierRow({ label, text, maskedText }: Omit<DisplayField, 'key'>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <DetailRow
      label={label}
      value={isRevealed ? text : (maskedText ?? text)}
      trailing={
        <>
          {maskedText !== null && (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'vault.item.conceal' : 'vault.item.reveal', { label })}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
          <CopyFieldButton label={label} text={text} />
        </>
      }
    />
  );
}

function CallButton({ phoneText }: { phoneText: string }) {
  const { t } = useTranslation();
  const number = getDialableNumber(phoneText);

  function startCall() {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast(t('vault.item.callFailed'), { tone: 'error' }),
    );
  }

  return (
    number !== null && (
      <IconButton
        icon="phone-outline"
        label={t('vault.item.call', { number })}
        onPress={startCall}
      />
    )
  );
}

interface FieldValueRowProps {
  value: DisplayField & { field: FieldDefinition };
  deadline: Deadline | undefined;
}

export function FieldValueRow({ value, deadline }: FieldValueRowProps) {
  const { field, label, text, maskedText } = value;
  switch (field.type) {
    case 'identifier':
      return <IdentifierRow label={label} text={text} maskedText={maskedText} />;
    case 'phone':
      return <DetailRow label={label} value={text} trailing={<CallButton phoneText={text} />} />;
    case 'long_text':
      return <DetailRow label={label} value={<Text selectable>{text}</Text>} />;
    default:
      return (
        <DetailRow
          label={label}
          value={text}
          trailing={deadline && <DeadlineTag deadline={deadline} />}
        />
      );
  }
}
