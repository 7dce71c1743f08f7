import { profileSchema } from "@ttb/core/schemas/account";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { FailureBanner } from "@/components/common/FailureBanner";
import { Field } from "@/components/common/Field";

interface Props {
  name: string;
  saving: boolean;
  error: Error | null;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ name, saving, error, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(name);
  const [tried, setTried] = useState(false);
  const valid = profileSchema.shape.displayName.safeParse(typed).data;

  const save = (): void => {
    setTried(true);
    if (valid) onSave(valid);
  };

  return (
    <Dialog
      visible
      title={t("account.name.edit")}
      confirmLabel={t("common.save")}
      loading={saving}
      onConfirm={save}
      onClose={onClose}
    >
      <Field
        label={t("account.name.label")}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        value={typed}
        error={tried && !valid ? t("account.name.invalid") : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <FailureBanner error={error} />
    </Dialog>
  );
}
