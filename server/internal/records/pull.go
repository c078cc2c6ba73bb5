package records

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/account"
	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const (
	defaultPageSize = 1000
	maxPageSize     = 5000
	// A page ends with the record that crosses maxPageBytes.
	maxPageBytes = 4 << 20
)

// The planner underestimates a large account, and would read and sort all of its remaining records
// for every page. This makes it walk records_cursor, for the batch's implicit transaction only.
const disableSortSQL = `SELECT set_config('enable_sort', 'off', true)`

// One statement reads the account and its records, so both come from one snapshot. The aggregates
// receive the records in the subquery's order.
const pageSQLFormat = `
	SELECT accounts.generation, accounts.cursor, page.last_cursor, page.bodies
	FROM accounts, (
		SELECT max(cursor) AS last_cursor, string_agg(body, ',') AS bodies
		FROM (
			SELECT cursor, body, %s AS byte_offset
			FROM records
			WHERE account_id = $1 AND cursor > $2
			ORDER BY cursor
			LIMIT $3
		) AS candidates
		WHERE byte_offset < $4
	) AS page
	WHERE accounts.id = $1`

// The running sum is a third of the query's time, and an account that fits in one page needs none.
var (
	smallAccountPageSQL = fmt.Sprintf(pageSQLFormat, `0`)
	largeAccountPageSQL = fmt.Sprintf(pageSQLFormat,
		`sum(octet_length(body)) OVER (ORDER BY cursor ROWS UNBOUNDED PRECEDING) - octet_length(body)`)
)

// Page is a pull's result.
type Page struct {
	// JoinedRecords is the stored JSON of each record, separated by commas.
	JoinedRecords []byte
	Cursor        int64
	HasMore       bool
	Generation    int64
}

// Pull returns the records after params.Since. state is the account's state as read earlier in
// this request; if it shows no change after params.Since, Pull runs no query.
func (s *Service) Pull(ctx context.Context, accountID uuid.UUID, state account.State, params api.PullRecordsParams) (Page, error) {
	limit := defaultPageSize
	if params.Limit != nil {
		limit = *params.Limit
	}
	switch {
	case limit < 1 || limit > maxPageSize:
		return Page{}, problem.NewInvalidRequest("limit %d is outside 1 to %d", limit, maxPageSize)
	case params.Since < 0:
		return Page{}, problem.NewInvalidRequest("since %d is negative", params.Since)
	case params.Since > 0 && params.Generation == nil:
		return Page{}, problem.NewInvalidRequest("generation is required when since is not 0")
	}

	var page Page
	var lastCursor *int64
	if params.Since < state.Cursor {
		pageSQL := smallAccountPageSQL
		if state.UsedBytes > maxPageBytes {
			pageSQL = largeAccountPageSQL
		}
		var batch pgx.Batch
		batch.Queue(disableSortSQL)
		batch.Queue(pageSQL, accountID, params.Since, limit, maxPageBytes).QueryRow(func(row pgx.Row) error {
			return row.Scan(&state.Generation, &state.Cursor, &lastCursor, &page.JoinedRecords)
		})
		err := s.Pool.SendBatch(ctx, &batch).Close()
		if errors.Is(err, pgx.ErrNoRows) {
			return Page{}, account.ErrDeleted
		}
		if err != nil {
			return Page{}, fmt.Errorf("read page: %w", err)
		}
	}
	if err := state.CheckGeneration(params.Generation); err != nil {
		return Page{}, err
	}

	page.Generation = state.Generation
	page.Cursor = state.Cursor
	// While an account has records, its cursor is the cursor of the latest one.
	if lastCursor != nil && *lastCursor < state.Cursor {
		page.Cursor = *lastCursor
		page.HasMore = true
	}
	return page, nil
}
