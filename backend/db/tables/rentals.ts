export interface RentalTables {}
