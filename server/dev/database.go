package main

import (
	"context"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"wingcue/server/internal/database"
)

// SQLSTATE codes.
const (
	invalidCatalogName = "3D000"
	duplicateDatabase  = "42P04"
	uniqueViolation    = "23505"
)

// prepareDatabase creates the database if it is missing, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	err = db.WithContext(ctx).Exec("SELECT 1").Error
	if hasSQLState(err, invalidCatalogName) {
		err = createDatabase(ctx, databaseURL)
	}
	if err == nil {
		err = database.Migrate(ctx, db)
	}
	return errors.Join(err, database.Close(db))
}

func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := pgx.Identifier{connectionConfig.Database}
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+name.Sanitize())
	// Both codes mean that another process has just created it.
	if hasSQLState(err, duplicateDatabase, uniqueViolation) {
		return nil
	}
	return err
}

func hasSQLState(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
