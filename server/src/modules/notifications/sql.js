/** The merchant-local time from which an offer or a double day is due. */
export const MORNING_SQL = "time '07:00'";

/**
 * The merchant's local time, for a statement whose $1 is the current instant and
 * whose $2 is NULL. A date in $2 overrides it with the morning of that date.
 */
export const LOCAL_TIME_SQL = `coalesce(
  $2::date + ${MORNING_SQL}, $1::timestamptz AT TIME ZONE merchants.time_zone
)`;
