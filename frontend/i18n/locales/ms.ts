import { account } from "./ms/account";
import { booking } from "./ms/booking";
import { catalogue } from "./ms/catalogue";
import { common } from "./ms/common";
import { errors } from "./ms/errors";
import { rentals } from "./ms/rentals";
import { results } from "./ms/results";
import { search } from "./ms/search";
import { seats } from "./ms/seats";
import { tickets } from "./ms/tickets";
import { trip } from "./ms/trip";

export const ms = { account, booking, catalogue, common, errors, rentals, results, search, seats, tickets, trip };
