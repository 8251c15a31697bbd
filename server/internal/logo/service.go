// Package logo stores event logos: the pixels in S3, the metadata in PostgreSQL.
package logo

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"io"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wingcue/server/internal/objectstore"
)

const (
	idByteCount = 16
	// maxConcurrentDecodes bounds memory: a 16-bit PNG of the maximum size
	// decodes to 128 MiB.
	maxConcurrentDecodes = 1
	rollbackTimeout      = 5 * time.Second
)

// ErrNotFound means that no logo has the id.
var ErrNotFound = errors.New("logo not found")

type record struct {
	ID              string
	ObjectKey       string
	ContentType     string
	ByteCount       int64
	UploaderID      string
	UploaderAddress string
	CreatedAt       time.Time
	LastFetchedAt   time.Time
}

func (record) TableName() string { return "logos" }

// Uploader identifies whose quotas an upload counts towards.
type Uploader struct {
	DeviceID string
	Address  string
}

// File is an open logo. The caller closes Content.
type File struct {
	Content     io.ReadCloser
	ContentType string
	ByteCount   int64
}

// Service stores, serves and expires logos.
type Service struct {
	db          *gorm.DB
	objects     *objectstore.Store
	quotas      Quotas
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service that enforces quotas.
func NewService(db *gorm.DB, objects *objectstore.Store, quotas Quotas) *Service {
	return &Service{db: db, objects: objects, quotas: quotas, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// StoreLogo re-encodes content and returns its new, unguessable id.
func (s *Service) StoreLogo(ctx context.Context, uploader Uploader, content []byte) (string, error) {
	if err := checkImage(content); err != nil {
		return "", err
	}
	encoded, contentType, err := s.reencodeInSlot(ctx, content)
	if err != nil {
		return "", err
	}

	row := record{
		ID:              generateID(),
		ObjectKey:       "logos/" + generateID(),
		ContentType:     contentType,
		ByteCount:       int64(len(encoded)),
		UploaderID:      uploader.DeviceID,
		UploaderAddress: uploader.Address,
		LastFetchedAt:   time.Now(),
	}
	// The row comes first, so that a crash leaves no object that expiry cannot find.
	if err := s.insertWithinQuotas(ctx, &row); err != nil {
		return "", err
	}
	if err := s.objects.PutObject(ctx, row.ObjectKey, contentType, encoded); err != nil {
		rollbackCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		return "", errors.Join(err, s.db.WithContext(rollbackCtx).Delete(&row).Error)
	}
	return row.ID, nil
}

func (s *Service) reencodeInSlot(ctx context.Context, content []byte) (encoded []byte, contentType string, err error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, "", err
	}
	defer s.decodeSlots.Release(1)
	return reencodeImage(content)
}

// OpenLogo returns the logo with id, and restarts its retention period.
func (s *Service) OpenLogo(ctx context.Context, id string) (File, error) {
	var row record
	update := s.db.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("id = ?", id).Update("last_fetched_at", time.Now())
	if update.Error != nil {
		return File{}, update.Error
	}
	if update.RowsAffected == 0 {
		return File{}, ErrNotFound
	}
	content, err := s.objects.OpenObject(ctx, row.ObjectKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		return File{}, ErrNotFound
	}
	return File{Content: content, ContentType: row.ContentType, ByteCount: row.ByteCount}, err
}

func generateID() string {
	id := make([]byte, idByteCount)
	_, _ = rand.Read(id) // Read never returns an error.
	return hex.EncodeToString(id)
}
