import type { Currency, Language } from "@ttb/core/schemas/common";
import type { PassengerType } from "@ttb/core/schemas/passenger";
import type { Generated } from "kysely";

export interface AccountTables {
  users: {
    id: Generated<string>;
    authUid: Generated<string>;
    displayName: Generated<string>;
    email: string | null;
    phone: string | null;
    language: Generated<Language>;
    currency: Generated<Currency>;
    createdAt: Generated<Date>;
    deletedAt: Date | null;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Generated<Date>; expiresAt: Date };
  signInCodes: {
    address: string;
    codeHash: string | null;
    expiresAt: Date;
    wrongTries: Generated<number>;
    triesResetAt: Generated<Date>;
  };
  demoInbox: { address: string; code: string };
  savedPassengers: {
    id: Generated<string>;
    userId: string;
    fullName: string;
    idNumber: string;
    nationality: string;
    type: PassengerType;
    passportExpiry: string | null;
    licenceNo: string | null;
    createdAt: Generated<Date>;
  };
  feedback: {
    id: Generated<string>;
    userId: string | null;
    text: string;
    appVersion: string;
    createdAt: Generated<Date>;
    reply: string | null;
    repliedAt: Date | null;
  };
}
