// Package support stores support requests and mails them to the operator. The
// row in PostgreSQL is the record of delivery, so a lost job loses no request.
package support

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wingcue/server/api"
	"wingcue/server/internal/mailer"
	"wingcue/server/internal/objectstore"
)

// RetentionDays is how long a request and its diagnostics are kept after receipt.
const RetentionDays = 90

var errNoObjectStore = errors.New("diagnostics require S3_ENDPOINT")

type record struct {
	ID             string
	Message        string
	ReplyTo        string
	AppVersion     string
	HasDiagnostics bool
	CreatedAt      time.Time
	DeliveredAt    *time.Time
}

func (record) TableName() string { return "support_requests" }

func (r record) getDiagnosticsKey() string { return "diagnostics/" + r.ID }

// Service stores, delivers and expires support requests.
type Service struct {
	db      *gorm.DB
	objects *objectstore.Store
	mailer  *mailer.Mailer
}

// NewService returns a Service. With nil objects it refuses diagnostics.
func NewService(db *gorm.DB, objects *objectstore.Store, mailer *mailer.Mailer) *Service {
	return &Service{db: db, objects: objects, mailer: mailer}
}

// StoreRequest stores request and returns its canonical id. It accepts a
// repeated id, and keeps the first request.
func (s *Service) StoreRequest(ctx context.Context, request api.SupportRequest) (string, error) {
	row, diagnostics, err := parseRequest(request)
	if err != nil {
		return "", err
	}
	if row.HasDiagnostics && s.objects == nil {
		return "", errNoObjectStore
	}
	// The upload is inside the transaction, so that no job sees the row before
	// its attachment exists, and a repeated id cannot replace the attachment.
	return row.ID, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if insert.Error != nil || insert.RowsAffected == 0 || !row.HasDiagnostics {
			return insert.Error
		}
		return s.objects.PutObject(ctx, row.getDiagnosticsKey(), "text/plain; charset=utf-8", []byte(diagnostics))
	})
}

// DeleteExpired deletes the requests that have passed RetentionDays, with their
// diagnostics. Several nodes may run it at once.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	db := s.db.WithContext(ctx)
	var rows []record
	err := db.Select("id", "has_diagnostics").Where("created_at < ?", now.AddDate(0, 0, -RetentionDays)).Find(&rows).Error
	if err != nil {
		return err
	}
	for _, row := range rows {
		if row.HasDiagnostics && s.objects != nil {
			if err := s.objects.DeleteObject(ctx, row.getDiagnosticsKey()); err != nil {
				return err
			}
		}
		if err := db.Delete(&row).Error; err != nil {
			return err
		}
	}
	return nil
}
