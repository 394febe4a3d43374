import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../controls/TextField';
import { DialogContent } from './Dialog';
import { Overlay } from './Overlay';

interface TextPromptDialogProps {
  title: string;
  message?: string;
  fieldLabel: string;
  initialText: string;
  /** Returns the message to show under the field, or undefined when `text` is valid. */
  findErrorMessage: (text: string) => string | undefined;
  /** The dialog stays open with its text until the caller unmounts it, so a failed save loses nothing. */
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

// The text is state inside the portal: from outside, it would arrive one render late and move the cursor.
function TextPromptForm(props: TextPromptDialogProps): ReactElement {
  const { fieldLabel, initialText, findErrorMessage, onSubmit, ...dialogProps } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorMessage = findErrorMessage(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (errorMessage === undefined) onSubmit(text);
  }

  return (
    <DialogContent {...dialogProps} confirmAction={{ label: t('general.save'), onPress: submitText }}>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={hasSubmitted || text !== '' ? errorMessage : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
    </DialogContent>
  );
}

export function TextPromptDialog(props: TextPromptDialogProps): ReactElement {
  return (
    <Overlay label={props.title} placement="center" onClose={props.onCancel}>
      <TextPromptForm {...props} />
    </Overlay>
  );
}
