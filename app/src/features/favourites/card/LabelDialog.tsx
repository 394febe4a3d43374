import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelLength, isValidLabel, MAX_LABEL_LENGTH } from '../../../storage/label';
import { TextPromptDialog } from '../../../ui';

type LabelDialogProps = Omit<ComponentProps<typeof TextPromptDialog>, 'fieldLabel' | 'findErrorMessage'>;

/** Asks for the label of a stored record, and submits only a valid one. */
export function LabelDialog(props: LabelDialogProps): ReactElement {
  const { t } = useTranslation();

  function findErrorMessage(label: string): string | undefined {
    if (isValidLabel(label)) return undefined;
    return getLabelLength(label) === 0
      ? t('general.label.empty')
      : t('general.label.tooLong', { maxLength: MAX_LABEL_LENGTH });
  }

  return (
    <TextPromptDialog {...props} fieldLabel={t('general.label.name')} findErrorMessage={findErrorMessage} />
  );
}
