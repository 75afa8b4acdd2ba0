import { sql, type SQL } from "drizzle-orm";
import type { SummaryRange } from "./range.ts";

const MOST_USED_ASSET_COUNT = 5;

/**
 * Defines the two tables that the queries below read:
 * - `spans`: each check-out that overlaps the range, cut to the range. A handoff does not end one.
 * - `asset_usage`: each asset that was in service or in use during the range.
 */
export function defineUsageTables({ orgId, startAt, endAt }: SummaryRange): SQL {
  const start = sql`${startAt}::timestamptz`;
  const end = sql`${endAt}::timestamptz`;
  const selectEvents = sql`
    select asset_id, type, job_number, at, sequence from transactions
    where conflict is null and type in ('check_out', 'check_in')`;

  return sql`
    with events as (
      ${selectEvents} and org_id = ${orgId} and at >= ${start} and at < ${end}
      union all
      select previous_event.* from assets cross join lateral (
        ${selectEvents} and asset_id = assets.id and at < ${start}
        order by at desc, sequence desc limit 1
      ) as previous_event
      where assets.org_id = ${orgId} and ${start} < ${end}
    ),
    spans as (
      select asset_id, job_number, at, at >= ${start} as began_in_range,
        date_part('epoch', coalesce(next_at, ${end}) - greatest(at, ${start})) / 86400 as days
      from (
        select *, lead(at) over (partition by asset_id order by at, sequence) as next_at from events
      ) as paired_events
      where type = 'check_out'
    ),
    asset_usage as (
      select id as asset_id, name, category, status, totals.asset_id is not null as was_used,
        coalesce(check_out_count, 0) as check_out_count, coalesce(days, 0) as days,
        greatest(days, service_days) as service_days
      from assets
      cross join date_part('epoch',
        (least(${end}, case when status = 'retired' then status_changed_at end) - greatest(created_at, ${start})) / 86400
      ) as service_days
      left join (
        select asset_id, count(*) filter (where began_in_range)::int as check_out_count, sum(days) as days
        from spans group by asset_id
      ) as totals on totals.asset_id = assets.id
      where org_id = ${orgId} and (service_days > 0 or totals.asset_id is not null)
    )`;
}

export function selectCheckOutsByDay({ days }: SummaryRange): SQL {
  return sql`
    select date, coalesce(check_out_count, 0) as "checkOutCount"
    from unnest(${sql.param(days.map(({ date }) => date))}::text[]) with ordinality as days (date, day_number)
    left join (
      select width_bucket(at, ${sql.param(days.map(({ startAt }) => startAt))}::timestamptz[]) as day_number,
        count(*) as check_out_count
      from spans group by day_number
    ) as counts using (day_number)
    order by day_number`;
}

export const SELECT_ASSET_USAGE = sql`
  select asset_id as "assetId", check_out_count as "checkOutCount", days as "equipmentDays"
  from asset_usage where was_used or status <> 'retired'
  order by days desc, name, asset_id`;

export const SELECT_MOST_USED_ASSETS = sql`
  select * from (${SELECT_ASSET_USAGE} limit ${MOST_USED_ASSET_COUNT}) as top_assets where "equipmentDays" > 0`;

export const SELECT_IDLE_ASSET_COUNT = sql`
  select count(*)::int from asset_usage where not was_used and status <> 'retired'`;

export const SELECT_CATEGORY_USAGE = sql`
  select category, coalesce(sum(days) / nullif(sum(service_days), 0), 0) as utilisation
  from asset_usage group by category
  order by utilisation desc, category`;

// Job numbers that differ only in letter case are one job, as in the history filter.
export const SELECT_JOB_USAGE = sql`
  select min(job_number collate "C") as "jobNumber", count(distinct asset_id)::int as "assetCount",
    count(*) filter (where began_in_range)::int as "checkOutCount", sum(days) as "equipmentDays"
  from spans where job_number is not null group by lower(job_number) collate "C"
  order by "equipmentDays" desc, "jobNumber"`;
