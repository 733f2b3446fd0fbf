import { useController } from 'react-hook-form';
import { Button } from '../../../../components/Button';
import { Field } from '../../../../components/Field';
import { showFailureToast } from '../../../../components/toast';
import type { PresetNameForm } from '../usePresetNameForm';

interface PresetNameFieldProps {
  form: PresetNameForm;
  label: string;
  submitLabel: string;
  /** Receives the validated, normalized name. */
  onSubmit(name: string): Promise<void>;
}

export const PresetNameField = ({
  form,
  label,
  submitLabel,
  onSubmit,
}: PresetNameFieldProps) => {
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'name',
  });
  const submitForm = form.handleSubmit(({ name }) =>
    onSubmit(name).catch(showFailureToast),
  );

  return (
    <Field
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      enterKeyHint="done"
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={() => submitForm()}
      trailing={
        <Button
          isCompact
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    />
  );
};
