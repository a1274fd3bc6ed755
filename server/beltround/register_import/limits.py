from beltround.core.body_limit import MEGABYTE

MAX_FILE_BYTES = 50 * MEGABYTE
MAX_UNZIPPED_BYTES = 200 * MEGABYTE
MAX_ROW_COUNT = 500_000
# The last row of an Excel sheet. It bounds the empty rows, which MAX_ROW_COUNT leaves out.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 200
MAX_LISTED_ROW_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 100
