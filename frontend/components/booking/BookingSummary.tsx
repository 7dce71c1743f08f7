import type { Booking } from "@ttb/core/schemas/booking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Note } from "@/components/common/Note";
import { useFormat } from "@/i18n/useFormat";
import { bookingTitle } from "@/utils/bookings";
import { laterDayMark } from "@/utils/time";
import { placesText, seatList } from "./seatText";
import { ServiceLine } from "./ServiceLine";

/** What, when and where to sit: the same few lines at checkout, after paying and in My Trips. */
export function BookingSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, startAt, endAt, seatChange } = booking;
  const night = item.type === "trip" ? format.night(startAt) : null;
  const end =
    endAt && (item.type === "car" ? format.dayTime(endAt) : `${format.time(endAt)} ${laterDayMark(startAt, endAt)}`);

  return (
    <>
      <ServiceLine booking={booking} />
      <View>
        <AppText variant="title">{bookingTitle(booking, format.language)}</AppText>
        <AppText>{[format.dayTime(startAt), end?.trim()].filter(Boolean).join(" – ")}</AppText>
      </View>
      {night && <Note icon="moon-outline" color="warning" text={night} />}
      {item.type === "car" && <Note icon="location-outline" text={format.name(item.car.pickup)} />}
      <Note icon={item.type === "car" ? "calendar-outline" : "people-outline"} text={placesText(booking, t)} />
      {seatChange && (
        <Note
          icon="swap-horizontal"
          color="warning"
          text={t("booking.seatChange", {
            place: format.name(seatChange.at),
            seats: seatList(seatChange.seatCodes, t),
          })}
        />
      )}
    </>
  );
}
