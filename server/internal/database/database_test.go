package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"stacktally/server/internal/database"
	"stacktally/server/internal/servertest"
)

func TestInstancesCanMigrateOneDatabaseAtOnce(t *testing.T) {
	databaseURL := servertest.CreateDatabase(t)
	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			pool, err := database.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			defer pool.Close()
			_, err = pool.Exec(t.Context(), "SELECT FROM records")
			return err
		})
	}

	assert.NoError(t, instances.Wait())
}
