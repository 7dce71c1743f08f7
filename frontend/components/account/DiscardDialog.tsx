import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";

export function DiscardDialog(
  props: Pick<ComponentProps<typeof Dialog>, "visible" | "onConfirm" | "onClose">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      title={t("account.discard.title")}
      confirmLabel={t("account.discard.confirm")}
      cancelLabel={t("account.discard.keep")}
      {...props}
    />
  );
}
