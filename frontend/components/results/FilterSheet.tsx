import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Row } from "@/components/common/Row";
import { Section } from "@/components/common/Section";
import { Sheet } from "@/components/common/Sheet";
import { useFormat } from "@/i18n/useFormat";
import { toggled } from "@/utils/lists";
import { filterCount, TIME_BANDS, type Facet, type Filters, type TimeBand } from "@/utils/wayFilters";
import type { Way } from "@/utils/ways";

type Option = readonly [value: string, label: string];

interface Props {
  /** The day's results before filtering, which decide what is on offer. */
  ways: readonly Way[];
  filters: Filters;
  matchCount: number;
  hasPreferredOperators: boolean;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

const distinct = (options: Option[]): Option[] => [...new Map(options)].sort((a, b) => a[1].localeCompare(b[1]));

export function FilterSheet({
  ways,
  filters,
  matchCount,
  hasPreferredOperators,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const trips = ways.flatMap((way) => way.trips);
  const switches = ["refundable", "available", ...(hasPreferredOperators ? (["preferred"] as const) : [])] as const;
  const bands = Object.keys(TIME_BANDS) as TimeBand[];

  const facets: [Facet, Option[]][] = [
    ["band", bands.map((band) => [band, `${t(`results.bands.${band}`)} ${TIME_BANDS[band].join("–")}`])],
    ["only", switches.map((name) => [name, t(`results.filters.${name}`)])],
    ["boarding", distinct(ways.map(({ first }) => [first.fromPlaceId, format.name(first.from)]))],
    ["dropOff", distinct(ways.map(({ last }) => [last.toPlaceId, format.name(last.to)]))],
    ["fareClass", distinct(trips.map(({ fareClass }) => [fareClass, format.fareClass(fareClass)]))],
    ["amenity", distinct(trips.flatMap((trip) => trip.amenities).map((amenity) => [amenity, format.amenity(amenity)]))],
    ["operator", distinct(trips.map((trip) => [trip.operatorId, format.operator(trip)]))],
  ];

  const footer = (
    <>
      {filterCount(filters) > 0 && (
        <Button variant="link" label={t("results.filters.clear")} onPress={() => onChange({})} />
      )}
      <Button label={t("results.filters.show", { count: matchCount })} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible title={t("results.filters.title")} footer={footer} onClose={onClose}>
      {facets
        .filter(([facet, options]) => options.length > (facet === "amenity" ? 0 : 1))
        .map(([facet, options]) => (
          <Section key={facet} title={t(`results.filters.${facet}`)}>
            <Row wrap role="group" aria-label={t(`results.filters.${facet}`)}>
              {options.map(([value, label]) => (
                <Chip
                  key={value}
                  label={label}
                  selected={filters[facet]?.includes(value) ?? false}
                  onPress={() => onChange({ ...filters, [facet]: toggled(filters[facet] ?? [], value) })}
                />
              ))}
            </Row>
          </Section>
        ))}
    </Sheet>
  );
}
