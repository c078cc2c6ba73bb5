package files

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/account"
	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

var allowedContentTypes = []string{"image/png", "image/jpeg", "image/webp"}

// Upload is a request to store Content under its hash.
type Upload struct {
	AccountID uuid.UUID
	// Generation, if not nil, must be the account's current generation.
	Generation *int64
	SHA256     string
	Content    []byte
}

// reservation is a files row in the uploading state. One that is never completed is removed with
// its object by DeleteUnused.
type reservation struct {
	objectKey  string
	generation int64
}

// Upload verifies and stores a file. Repeating it only restarts the file's retention period.
func (s *Service) Upload(ctx context.Context, upload Upload) error {
	if hash := fmt.Sprintf("%x", sha256.Sum256(upload.Content)); hash != upload.SHA256 {
		return problem.New(api.ProblemCodeHashMismatch, "the body has sha256 %s, not %s", hash, upload.SHA256)
	}
	contentType := http.DetectContentType(upload.Content)
	if !slices.Contains(allowedContentTypes, contentType) {
		return problem.New(api.ProblemCodeUnsupportedMediaType, "the body is %s, not PNG, JPEG or WebP", contentType)
	}

	reserved, err := s.reserveObject(ctx, upload, contentType)
	if err != nil || reserved == nil {
		return err
	}
	putContext, cancel := context.WithTimeout(ctx, objectTimeout)
	defer cancel()
	if err := s.Objects.PutObject(putContext, reserved.objectKey, File{ContentType: contentType, Content: upload.Content}); err != nil {
		return problem.NewUnavailable("the file store", err)
	}
	return s.completeUpload(ctx, upload, *reserved)
}

// reserveObject returns nil if the file is already stored.
func (s *Service) reserveObject(ctx context.Context, upload Upload, contentType string) (*reservation, error) {
	var reserved *reservation
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		state, err := account.Lock(ctx, tx, upload.AccountID)
		if err != nil {
			return err
		}
		if err := state.CheckGeneration(upload.Generation); err != nil {
			return err
		}
		renewed, err := tx.Exec(ctx,
			`UPDATE files SET uploaded_at = $3 WHERE account_id = $1 AND sha256 = $2 AND state = 'stored'`,
			upload.AccountID, upload.SHA256, s.Now())
		if err != nil {
			return fmt.Errorf("renew file: %w", err)
		}
		if renewed.RowsAffected() > 0 {
			return nil
		}
		if err := s.checkQuota(ctx, tx, upload); err != nil {
			return err
		}
		// The random suffix keeps a pending deletion of the same content from removing this object.
		objectKey := fmt.Sprintf("%s/%d/%s-%s", upload.AccountID, state.Generation, upload.SHA256, uuid.New())
		reserved = &reservation{objectKey: objectKey, generation: state.Generation}
		_, err = tx.Exec(ctx, `
			INSERT INTO files (object_key, account_id, sha256, content_type, state, uploaded_at)
			VALUES ($1, $2, $3, $4, 'uploading', $5)`,
			objectKey, upload.AccountID, upload.SHA256, contentType, s.Now())
		if err != nil {
			return fmt.Errorf("reserve file: %w", err)
		}
		return nil
	})
	return reserved, err
}

func (s *Service) checkQuota(ctx context.Context, tx pgx.Tx, upload Upload) error {
	var otherFileCount int
	err := tx.QueryRow(ctx,
		`SELECT count(DISTINCT sha256) FROM files WHERE account_id = $1 AND sha256 <> $2 AND state <> 'discarded'`,
		upload.AccountID, upload.SHA256,
	).Scan(&otherFileCount)
	if err != nil {
		return fmt.Errorf("count files: %w", err)
	}
	if otherFileCount >= s.MaxFileCount {
		return problem.New(api.ProblemCodeQuotaExceeded, "the account has reached its quota of %d files", s.MaxFileCount)
	}
	return nil
}

// completeUpload makes the object readable, unless a wipe or an identical upload finished first.
func (s *Service) completeUpload(ctx context.Context, upload Upload, reserved reservation) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		state, err := account.Lock(ctx, tx, upload.AccountID)
		if err != nil {
			return err
		}
		if err := state.CheckGeneration(&reserved.generation); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE files SET state = 'stored'
			WHERE object_key = $1 AND state = 'uploading'
				AND NOT EXISTS (SELECT FROM files WHERE account_id = $2 AND sha256 = $3 AND state = 'stored')`,
			reserved.objectKey, upload.AccountID, upload.SHA256)
		if err != nil {
			return fmt.Errorf("complete upload: %w", err)
		}
		return nil
	})
}
