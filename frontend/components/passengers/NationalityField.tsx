import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { PickerField } from "@/components/common/PickerField";
import { SearchField } from "@/components/common/SearchField";
import { Sheet } from "@/components/common/Sheet";
import { useFormat } from "@/i18n/useFormat";
import { countryName, findCountries } from "@/utils/countries";

interface Props {
  value: string;
  error?: string;
  onChange: (countryCode: string) => void;
}

function CountryList({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [text, setText] = useState("");
  return (
    <>
      <SearchField label={t("booking.findCountry")} value={text} onChangeText={setText} />
      <FlatList
        data={findCountries(text, language)}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={<AppText color="secondary">{t("booking.noCountry")}</AppText>}
        renderItem={({ item: code }) => (
          <ListRow
            title={countryName(code, language)}
            right={code === value ? <Icon name="checkmark" color="accent" /> : null}
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

export function NationalityField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [open, setOpen] = useState(false);
  const choose = (code: string): void => {
    setOpen(false);
    onChange(code);
  };
  return (
    <>
      <PickerField
        label={t("booking.nationality")}
        value={value && countryName(value, language)}
        placeholder={t("booking.chooseCountry")}
        icon="flag-outline"
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("booking.nationality")} scroll={false} onClose={() => setOpen(false)}>
        <CountryList value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
