import type { Currency } from "../schemas/common";

/** The major banks of each currency, by the id that the gateway receives. */
export const BANKS: Record<Currency, Record<string, string>> = {
  MYR: {
    maybank: "Maybank",
    cimb: "CIMB Bank",
    public: "Public Bank",
    rhb: "RHB Bank",
    hongleong: "Hong Leong Bank",
    ambank: "AmBank",
    bankislam: "Bank Islam",
    bsn: "BSN",
  },
  SGD: { dbs: "DBS / POSB", ocbc: "OCBC", uob: "UOB", stanchart: "Standard Chartered" },
  THB: {
    bangkok: "Bangkok Bank",
    kasikorn: "Kasikornbank",
    scb: "Siam Commercial Bank",
    krungthai: "Krungthai Bank",
    krungsri: "Krungsri",
  },
  IDR: {
    bca: "BCA",
    mandiri: "Bank Mandiri",
    bri: "BRI",
    bni: "BNI",
    cimbniaga: "CIMB Niaga",
    permata: "Permata Bank",
  },
};
