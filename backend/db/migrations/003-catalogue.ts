/**
 * The catalogue is searched in memory and never queried by field, so its records are documents.
 * Each carries the version that last wrote it, which lets a process load only what it has not seen.
 */
export const catalogueSchema = /* sql */ `
  CREATE TABLE catalogue_version (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    version integer NOT NULL
  );
  INSERT INTO catalogue_version (version) VALUES (0);

  CREATE TABLE places (
    id text COLLATE "C" PRIMARY KEY,
    version integer NOT NULL,
    body json NOT NULL
  );

  CREATE TABLE operators (
    id text COLLATE "C" PRIMARY KEY,
    version integer NOT NULL,
    body json NOT NULL
  );

  -- A withdrawn service keeps its row with no schedules, so that other processes learn that it has gone.
  CREATE TABLE services (
    id text COLLATE "C" PRIMARY KEY,
    version integer NOT NULL,
    body json NOT NULL
  );

  -- Patterns, seatings and calendars, each stored once under a hash of its content.
  CREATE TABLE timetable_parts (
    id text COLLATE "C" PRIMARY KEY,
    body json NOT NULL
  );
`;
