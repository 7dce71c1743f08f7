import type { ReactElement } from "react";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { InputBox, type InputBoxProps } from "./InputBox";

export function Field({ label, error, hint, style, ...input }: FieldFrameProps & InputBoxProps): ReactElement {
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <InputBox label={label} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}
