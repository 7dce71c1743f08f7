import { account } from "./id/account";
import { booking } from "./id/booking";
import { catalogue } from "./id/catalogue";
import { common } from "./id/common";
import { errors } from "./id/errors";
import { rentals } from "./id/rentals";
import { results } from "./id/results";
import { search } from "./id/search";
import { seats } from "./id/seats";
import { tickets } from "./id/tickets";
import { trip } from "./id/trip";

export const id = { account, booking, catalogue, common, errors, rentals, results, search, seats, tickets, trip };
