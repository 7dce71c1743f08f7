import { passportValidity } from "@ttb/core/rules/documents";
import { passengerTypeSchema } from "@ttb/core/schemas/passenger";
import { useFormikContext } from "formik";
import { useImperativeHandle, useRef, type ComponentProps, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Chip } from "@/components/common/Chip";
import { DateField } from "@/components/common/DateField";
import { Field } from "@/components/common/Field";
import { Row } from "@/components/common/Row";
import type { PassengerFaults, PassengerField, PassengerValues } from "@/utils/passengerForm";
import { NationalityField } from "./NationalityField";

export interface PassengerFieldsHandle {
  /** Shows every error. */
  touchAll: () => void;
  /** Brings the first error into view. */
  focusFault: () => void;
}

interface Props {
  passport?: "required" | "optional";
  licence?: "required" | "optional";
  /** When the trip across a border ends, for the six-month warning. */
  travelEndsAt?: string;
  ref?: Ref<PassengerFieldsHandle>;
}

const DOCUMENT_INPUT = {
  autoCapitalize: "characters",
  autoCorrect: false,
  autoComplete: "off",
  maxLength: 30,
} as const;

/** One person's fields, inside a Formik form whose `validate` is `passengerFaults`. */
export function PassengerFields({ passport, licence, travelEndsAt, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFormikContext<PassengerValues>();
  const { values, setFieldValue } = form;
  const faults = form.errors as PassengerFaults;
  const nameInput = useRef<TextInput>(null);
  const idInput = useRef<TextInput>(null);
  const licenceInput = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({
    touchAll: () => void form.submitForm(),
    focusFault: () => {
      if (faults.fullName) nameInput.current?.focus();
      else (faults.licenceNo && !faults.idNumber ? licenceInput : idInput).current?.focus();
    },
  }));

  const errorOf = (field: PassengerField): string | undefined => {
    const fault = form.touched[field] && faults[field];
    return fault ? t(`booking.faults.${fault}`) : undefined;
  };
  const bind = (field: PassengerField): Omit<ComponentProps<typeof Field>, "label"> => ({
    value: values[field],
    error: errorOf(field),
    onChangeText: (text) => void setFieldValue(field, text),
    // An error for a field merely passed through would shift the form under the traveller's thumb.
    onBlur: () => void (values[field] && form.setFieldTouched(field)),
  });
  const labelled = (label: string, need: Props["passport"]): string =>
    need === "optional" ? t("booking.optional", { label }) : label;
  const expiresSoon =
    travelEndsAt && values.passportExpiry && passportValidity(values.passportExpiry, travelEndsAt) === "short";

  return (
    <>
      {licence !== "required" && (
        <Row wrap role="radiogroup" aria-label={t("booking.passengerType")}>
          {passengerTypeSchema.options.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`booking.passengerTypes.${type}`)}
              selected={values.type === type}
              onPress={() => void setFieldValue("type", type)}
            />
          ))}
        </Row>
      )}
      <Field
        ref={nameInput}
        label={t("booking.fullName")}
        placeholder={t("booking.fullNameHint")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        maxLength={100}
        enterKeyHint="next"
        onSubmitEditing={() => idInput.current?.focus()}
        {...bind("fullName")}
      />
      <Field
        ref={idInput}
        label={t(passport === "required" ? "booking.passportNumber" : "booking.idNumber")}
        {...DOCUMENT_INPUT}
        {...bind("idNumber")}
      />
      <NationalityField
        value={values.nationality}
        error={errorOf("nationality")}
        onChange={(code) => void setFieldValue("nationality", code)}
      />
      {passport && (
        <DateField
          withYear
          label={labelled(t("booking.passportExpiry"), passport)}
          value={values.passportExpiry}
          max="2099-12-31"
          error={errorOf("passportExpiry")}
          onChange={(date) => {
            void form.setFieldTouched("passportExpiry", true, false);
            void setFieldValue("passportExpiry", date);
          }}
          onClear={passport === "optional" ? () => void setFieldValue("passportExpiry", "") : undefined}
        />
      )}
      {expiresSoon ? (
        <Banner tone="warning" title={t("booking.passportShort")} message={t("booking.passportShortAdvice")} />
      ) : null}
      {licence && (
        <Field
          ref={licenceInput}
          label={labelled(t("booking.licenceNo"), licence)}
          {...DOCUMENT_INPUT}
          {...bind("licenceNo")}
        />
      )}
    </>
  );
}
