import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';

/**
 * A `brands` table of the profile's distinct brandKey values, in ascending order. It takes one
 * index seek for each brand, where GROUP BY and DISTINCT visit every record.
 */
export function selectBrandKeys(
  profileId: string,
): AliasedRawBuilder<{ brandKey: string }, 'brands'> {
  return sql<{ brandKey: string }>`(
    with recursive seek (brandKey) as (
      select min(brandKey) from brandRecords where profileId = ${profileId}
      union all
      select (
        select min(brandKey) from brandRecords
        where profileId = ${profileId} and brandKey > seek.brandKey
      ) from seek where seek.brandKey is not null
    )
    select brandKey from seek where brandKey is not null
  )`.as('brands');
}

/** A column of the latest record of the current row of selectBrandKeys. */
export function selectLatestBrandColumn(
  profileId: string,
  column: 'brand' | 'sortKey',
): RawBuilder<string> {
  return sql<string>`(
    select ${sql.ref(column)} from brandRecords
    where profileId = ${profileId} and brandKey = brands.brandKey
    order by sortKey desc limit 1
  )`;
}
