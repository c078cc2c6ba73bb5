// Package records validates, merges and pages an account's synced records.
package records

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/schema"
)

// DefaultQuotaBytes is the JSON size of the live records that one account may hold.
const DefaultQuotaBytes = 256 << 20

// Service implements push and pull.
type Service struct {
	Pool       *pgxpool.Pool
	Validator  *schema.Validator
	QuotaBytes int64
	Now        func() time.Time
}
