package database_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wingcue/server/internal/database"
	"wingcue/server/internal/testsupport"
)

func TestNodesThatStartTogetherAllMigrate(t *testing.T) {
	databaseURL := testsupport.CreateDatabase(t)
	var nodes errgroup.Group
	for range 3 {
		db := testsupport.OpenDatabase(t, databaseURL)
		nodes.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, nodes.Wait())
	assert.Zero(t, testsupport.CountRows(t, testsupport.OpenDatabase(t, databaseURL), "logos"))
}

func TestMigrationRetriesEndWithTheContext(t *testing.T) {
	db := testsupport.OpenDatabase(t, "postgres://"+testsupport.GetUnreachableAddress(t)+"/wingcue")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, database.MigrateWithRetry(ctx, db, slog.New(slog.DiscardHandler)), context.Canceled)
}
