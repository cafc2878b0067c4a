// Export enforces these too, so that it never writes a file that import refuses.

/** The text or JSON document, alone or unpacked from an archive. */
export const MAX_DOCUMENT_BYTES = 50_000_000;
/** An archive, and the sum of its unpacked photos. Below 2^32, so ZIP64 is never needed. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_PHOTO_BYTES = 50_000_000;
/** macOS adds an entry for each file when it zips, and an archive holds 65,535 without ZIP64. */
export const MAX_PHOTO_COUNT = 30_000;
/** Profiles and all of their records. */
export const MAX_RECORD_COUNT = 100_000;
export const MAX_NESTING_DEPTH = 20;
