import { needsLicence, needsPassport, passportValidity } from "@ttb/core/rules/documents";
import type { Booking } from "@ttb/core/schemas/booking";
import { passengerInputSchema, type PassengerInput, type PassengerType } from "@ttb/core/schemas/passenger";

export interface PassengerValues {
  fullName: string;
  idNumber: string;
  nationality: string;
  type: PassengerType;
  passportExpiry: string;
  licenceNo: string;
  /** Add this person to the saved passengers. */
  save: boolean;
}

/** The documents that a booking asks for beyond an ID number. */
export interface DocumentNeeds {
  /** When the last trip across a border ends. */
  passportUntil?: string;
  licence?: boolean;
}

export type PassengerField = "fullName" | "idNumber" | "nationality" | "passportExpiry" | "licenceNo";

/** Each value is a key under `booking.faults`. */
export type PassengerFaults = Partial<Record<PassengerField, PassengerField | "passportExpired" | "repeatedId">>;

export const BLANK_PASSENGER: PassengerValues = {
  fullName: "",
  idNumber: "",
  nationality: "",
  type: "adult",
  passportExpiry: "",
  licenceNo: "",
  save: false,
};

export function valuesOf(passenger: PassengerInput): PassengerValues {
  const { fullName, idNumber, nationality, type, passportExpiry = "", licenceNo = "" } = passenger;
  return { fullName, idNumber, nationality, type, passportExpiry, licenceNo, save: false };
}

export function toPassengerInput(values: PassengerValues): PassengerInput {
  return {
    fullName: values.fullName.trim(),
    idNumber: values.idNumber.trim(),
    nationality: values.nationality,
    type: values.type,
    passportExpiry: values.passportExpiry || undefined,
    licenceNo: values.licenceNo.trim() || undefined,
  };
}

export function documentNeeds(bookings: readonly Booking[]): DocumentNeeds {
  const crossings = bookings.filter(({ item }) => needsPassport(item)).map(({ endAt, startAt }) => endAt ?? startAt);
  return { passportUntil: crossings.sort().at(-1), licence: bookings.some(({ item }) => needsLicence(item)) };
}

/** `earlier` are the passengers listed before this one in the same booking. */
export function passengerFaults(
  values: PassengerValues,
  { passportUntil, licence }: DocumentNeeds,
  earlier: readonly PassengerValues[] = [],
): PassengerFaults {
  const input = toPassengerInput(values);
  const faults: PassengerFaults = {};
  for (const { path } of passengerInputSchema.safeParse(input).error?.issues ?? []) {
    const field = path[0] as PassengerField;
    faults[field] = field;
  }
  if (earlier.some((other) => isSamePerson(other, values))) faults.idNumber = "repeatedId";
  if (licence && !input.licenceNo) faults.licenceNo = "licenceNo";
  if (passportUntil && !input.passportExpiry) faults.passportExpiry = "passportExpiry";
  else if (passportUntil && passportValidity(values.passportExpiry, passportUntil) === "expired") {
    faults.passportExpiry = "passportExpired";
  }
  return faults;
}

type Named = Pick<PassengerInput, "fullName" | "idNumber">;

/** The name counts too, since a small child may travel on a parent's document. */
export function isSamePerson(a: Named, b: Named): boolean {
  return a.idNumber.trim() !== "" && a.idNumber.trim() === b.idNumber.trim() && a.fullName.trim() === b.fullName.trim();
}

/** The position of the first passenger whose details are not complete, or -1. */
export function firstIncomplete(passengers: readonly PassengerValues[], needs: DocumentNeeds): number {
  return passengers.findIndex(
    (values, index) => Object.keys(passengerFaults(values, needs, passengers.slice(0, index))).length > 0,
  );
}
