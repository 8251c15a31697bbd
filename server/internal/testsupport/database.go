// Package testsupport gives each test its own database, bucket, Redis and
// mailbox, and removes them when the test ends.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wingcue/server/internal/database"
)

// WaitTimeout and PollInterval suit require.Eventually on a loaded machine.
const (
	WaitTimeout  = time.Minute
	PollInterval = 20 * time.Millisecond
)

// GenerateName returns a random lower-case name.
func GenerateName() string {
	return "wingcuetest" + strings.ToLower(rand.Text())
}

// ReserveDatabase returns the URL of a database that does not exist until
// create is called. Whoever creates it, it is dropped when the test ends.
func ReserveDatabase(t *testing.T) (databaseURL string, create func()) {
	name := GenerateName()
	t.Cleanup(func() { executeAsAdministrator(t, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return getDatabaseURL(t, name), func() { executeAsAdministrator(t, "CREATE DATABASE "+name) }
}

// CreateDatabase returns the URL of an empty database.
func CreateDatabase(t *testing.T) string {
	databaseURL, create := ReserveDatabase(t)
	create()
	return databaseURL
}

// OpenDatabase returns a pool that is closed when the test ends.
func OpenDatabase(t *testing.T, databaseURL string) *gorm.DB {
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// OpenMigratedDatabase returns a pool on a new database with the current schema.
func OpenMigratedDatabase(t *testing.T) *gorm.DB {
	db := OpenDatabase(t, CreateDatabase(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// CountRows returns the row count of tableName.
func CountRows(t *testing.T, db *gorm.DB, tableName string) int {
	var rowCount int64
	require.NoError(t, db.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// getDatabaseURL takes the server from DATABASE_URL, or else the local socket.
func getDatabaseURL(t *testing.T, name string) string {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func executeAsAdministrator(t *testing.T, statement string) {
	// t.Context has ended by the time that cleanups run.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getDatabaseURL(t, "postgres"))
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL to a role that may create databases")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
