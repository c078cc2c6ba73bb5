package files

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// unreferencedRetention lets a device upload a logo, go offline, and push its project later.
	unreferencedRetention = 7 * 24 * time.Hour
	abandonedUploadAge    = time.Hour
	deleteBatchSize       = 500
)

// DeleteUnused deletes the objects of wiped, unreferenced and abandoned files. A row is deleted
// after its object, so the next run resumes one that failed.
func (s *Service) DeleteUnused(ctx context.Context) error {
	now := s.Now()
	_, err := s.Pool.Exec(ctx, `
		UPDATE files SET state = 'discarded'
		WHERE (state = 'uploading' AND uploaded_at < $1)
			OR (state = 'stored' AND uploaded_at < $2 AND NOT EXISTS (
				SELECT FROM records WHERE records.account_id = files.account_id AND records.logo_sha256 = files.sha256))`,
		now.Add(-abandonedUploadAge), now.Add(-unreferencedRetention))
	if err != nil {
		return fmt.Errorf("discard unused files: %w", err)
	}
	for {
		// CollectRows reports the query's error.
		rows, _ := s.Pool.Query(ctx, `SELECT object_key FROM files WHERE state = 'discarded' LIMIT $1`, deleteBatchSize)
		objectKeys, err := pgx.CollectRows(rows, pgx.RowTo[string])
		if err != nil {
			return fmt.Errorf("list discarded files: %w", err)
		}
		if len(objectKeys) == 0 {
			return nil
		}
		for _, objectKey := range objectKeys {
			if err := s.deleteFile(ctx, objectKey); err != nil {
				return fmt.Errorf("delete file %s: %w", objectKey, err)
			}
		}
	}
}

func (s *Service) deleteFile(ctx context.Context, objectKey string) error {
	ctx, cancel := context.WithTimeout(ctx, objectTimeout)
	defer cancel()
	if err := s.Objects.DeleteObject(ctx, objectKey); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `DELETE FROM files WHERE object_key = $1`, objectKey)
	return err
}
