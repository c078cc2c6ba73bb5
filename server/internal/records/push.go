package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/account"
	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const maxBatchSize = 500

// The record at index i gets the cursor $2 + i. A record that loses leaves a gap.
const upsertSQL = `
	WITH applied AS (
		INSERT INTO records AS stored
			(account_id, id, type, cursor, updated_at, device_id, quota_bytes, quota_bytes_delta, logo_sha256, body)
		SELECT $1, id, type, $2::bigint + ordinality - 1, updated_at, device_id, quota_bytes, quota_bytes, logo_sha256, body
		FROM unnest($3::uuid[], $4::text[], $5::bigint[], $6::text[], $7::integer[], $8::text[], $9::text[])
			WITH ORDINALITY AS pushed (id, type, updated_at, device_id, quota_bytes, logo_sha256, body, ordinality)
		ON CONFLICT (account_id, id, type) DO UPDATE SET
			cursor = excluded.cursor,
			updated_at = excluded.updated_at,
			device_id = excluded.device_id,
			quota_bytes = excluded.quota_bytes,
			quota_bytes_delta = excluded.quota_bytes - stored.quota_bytes,
			logo_sha256 = excluded.logo_sha256,
			body = excluded.body
		WHERE (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
		RETURNING cursor, quota_bytes_delta
	)
	SELECT count(*), coalesce(max(cursor), 0), coalesce(sum(quota_bytes_delta), 0),
		array_agg(cursor - $2) FILTER (WHERE quota_bytes_delta > 0)
	FROM applied`

type upsertResult struct {
	appliedCount int
	lastCursor   int64
	addedBytes   int64
	// grownIndexes are the indexes in the batch of the records that use more quota than before.
	grownIndexes []int
}

// Push merges a batch in one transaction, last writer wins, and returns how many records it stored.
func (s *Service) Push(ctx context.Context, accountID uuid.UUID, request api.PushRequest) (int, error) {
	if request.Generation < 1 || request.Records == nil {
		return 0, problem.NewInvalidRequest("the body needs a generation of at least 1 and a records array")
	}
	if len(request.Records) > maxBatchSize {
		return 0, problem.New(api.ProblemCodePayloadTooLarge,
			"records has %d elements; the maximum is %d", len(request.Records), maxBatchSize)
	}
	batch, err := s.parseBatch(request.Records)
	if err != nil {
		return 0, err
	}

	var result upsertResult
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		state, err := account.Lock(ctx, tx, accountID)
		if err != nil {
			return err
		}
		if err := state.CheckGeneration(&request.Generation); err != nil {
			return err
		}
		result, err = upsertBatch(ctx, tx, accountID, state.NextCursor(s.Now()), batch)
		if err != nil || result.appliedCount == 0 {
			return err
		}
		state.Cursor = result.lastCursor
		state.UsedBytes += result.addedBytes
		if result.addedBytes > 0 && state.UsedBytes > s.QuotaBytes {
			return s.newQuotaError(batch, result.grownIndexes)
		}
		return account.SaveState(ctx, tx, accountID, state)
	})
	if err != nil {
		return 0, err
	}
	return result.appliedCount, nil
}

func upsertBatch(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, firstCursor int64, batch []record) (upsertResult, error) {
	var (
		ids        = make([][16]byte, len(batch))
		types      = make([]string, len(batch))
		updatedAts = make([]int64, len(batch))
		deviceIDs  = make([]string, len(batch))
		quotaBytes = make([]int, len(batch))
		logoHashes = make([]*string, len(batch))
		bodies     = make([][]byte, len(batch))
	)
	for index, record := range batch {
		ids[index] = record.id
		types[index] = record.recordType
		updatedAts[index] = record.updatedAt
		deviceIDs[index] = record.deviceID
		logoHashes[index] = record.logoSHA256
		bodies[index] = record.body
		if !record.isDeleted {
			quotaBytes[index] = len(record.body)
		}
	}

	var result upsertResult
	err := tx.QueryRow(ctx, upsertSQL, accountID, firstCursor, ids, types, updatedAts, deviceIDs, quotaBytes, logoHashes, bodies).
		Scan(&result.appliedCount, &result.lastCursor, &result.addedBytes, &result.grownIndexes)
	if err != nil {
		return upsertResult{}, fmt.Errorf("upsert records: %w", err)
	}
	return result, nil
}

func (s *Service) newQuotaError(batch []record, grownIndexes []int) error {
	err := problem.New(api.ProblemCodeQuotaExceeded, "the batch would take the account past its quota of %d bytes", s.QuotaBytes)
	for _, index := range grownIndexes {
		err.InvalidRecords = append(err.InvalidRecords,
			api.InvalidRecord{Index: index, ID: batch[index].id.String(), Reason: "the account's quota is exceeded"})
	}
	return err
}
