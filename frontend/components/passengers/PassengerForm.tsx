import type { SavedPassenger } from "@ttb/core/schemas/passenger";
import { FormikProvider, useFormik } from "formik";
import { useEffect, useEffectEvent, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Checkbox } from "@/components/common/Checkbox";
import { Chip } from "@/components/common/Chip";
import { space } from "@/theme/tokens";
import {
  BLANK_PASSENGER,
  isSamePerson,
  passengerFaults,
  valuesOf,
  type DocumentNeeds,
  type PassengerValues,
} from "@/utils/passengerForm";
import { PassengerFields, type PassengerFieldsHandle } from "./PassengerFields";

interface Props {
  title: string;
  index: number;
  party: readonly PassengerValues[];
  saved: readonly SavedPassenger[];
  needs: DocumentNeeds;
  onChange: (values: PassengerValues) => void;
  ref?: Ref<PassengerFieldsHandle>;
}

export function PassengerForm({ title, index, party, saved, needs, onChange, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFormik<PassengerValues>({
    initialValues: party[index] ?? BLANK_PASSENGER,
    validate: (values) => passengerFaults(values, needs, party.slice(0, index)),
    validateOnMount: true,
    onSubmit: onChange,
  });
  const { values } = form;

  const report = useEffectEvent(onChange);
  useEffect(() => void report(values), [values]);

  // The lead passenger is most often the one who was saved last.
  const usual = index === 0 ? saved[0] : undefined;
  const prefill = useEffectEvent(() => {
    if (!usual || values.fullName || values.idNumber) return;
    // The saved passengers may come after the traveller has begun further down.
    const typed = Object.entries(values).filter(
      ([field, value]) => value !== BLANK_PASSENGER[field as keyof PassengerValues],
    );
    void form.setValues({ ...valuesOf(usual), ...Object.fromEntries(typed) });
  });
  useEffect(() => prefill(), [usual?.id]);

  // A party mostly shares one nationality, so forms not yet begun follow the first.
  const leadNationality = index > 0 ? party[0]?.nationality : undefined;
  const followLead = useEffectEvent(() => {
    if (leadNationality && !(values.fullName && values.nationality))
      void form.setFieldValue("nationality", leadNationality);
  });
  useEffect(() => followLead(), [leadNationality]);

  const offered = saved.filter((person) => !party.some((other, at) => at !== index && isSamePerson(other, person)));
  const alreadySaved = saved.some(
    (person) => JSON.stringify(valuesOf(person)) === JSON.stringify({ ...values, save: false }),
  );

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      {offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.saved}
          role="group"
          aria-label={t("booking.savedPassengers")}
        >
          {offered.map((person) => (
            <Chip
              key={person.id}
              icon="person-outline"
              label={person.fullName}
              selected={isSamePerson(person, values)}
              onPress={() =>
                form.resetForm({ values: isSamePerson(person, values) ? BLANK_PASSENGER : valuesOf(person) })
              }
            />
          ))}
        </ScrollView>
      )}
      <FormikProvider value={form}>
        <PassengerFields
          ref={ref}
          passport={needs.passportUntil ? "required" : undefined}
          licence={needs.licence ? "required" : undefined}
          travelEndsAt={needs.passportUntil}
        />
      </FormikProvider>
      {!alreadySaved && (
        <Checkbox
          label={t("booking.savePassenger")}
          checked={values.save}
          onChange={(save) => void form.setFieldValue("save", save)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  saved: { gap: space.sm },
});
