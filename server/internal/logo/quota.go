package logo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// QuotaPeriod is how long an upload counts towards its uploader's quotas.
const QuotaPeriod = 24 * time.Hour

// quotaLockID is an arbitrary key of a PostgreSQL advisory lock.
const quotaLockID = 7_460_001

// ErrQuotaExceeded means that an upload would exceed one of the Quotas.
var ErrQuotaExceeded = errors.New("logo quota exceeded")

// Quotas limits uploads in each QuotaPeriod, and the size of all stored logos.
type Quotas struct {
	UploadsPerDevice  int64
	UploadsPerAddress int64
	TotalBytes        int64
}

type usage struct {
	DeviceUploadCount  int64
	AddressUploadCount int64
	TotalBytes         int64
}

const usageQuery = `
	SELECT count(*) FILTER (WHERE created_at > @since AND uploader_id = @device) AS device_upload_count,
	       count(*) FILTER (WHERE created_at > @since AND uploader_address = @address) AS address_upload_count,
	       coalesce(sum(byte_count), 0) AS total_bytes
	FROM logos`

// insertWithinQuotas holds a lock from the count to the insert, so that
// concurrent uploads on any node cannot exceed a quota together.
func (s *Service) insertWithinQuotas(ctx context.Context, row *record) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", quotaLockID).Error; err != nil {
			return err
		}
		var used usage
		err := tx.Raw(usageQuery, map[string]any{
			"since": time.Now().Add(-QuotaPeriod), "device": row.UploaderID, "address": row.UploaderAddress,
		}).Scan(&used).Error
		if err != nil {
			return err
		}
		if err := s.quotas.checkUpload(used, row.ByteCount); err != nil {
			return err
		}
		return tx.Create(row).Error
	})
}

func (q Quotas) checkUpload(used usage, byteCount int64) error {
	switch {
	case used.DeviceUploadCount >= q.UploadsPerDevice:
		return fmt.Errorf("%w: %d uploads from one device in %.0f hours", ErrQuotaExceeded, q.UploadsPerDevice, QuotaPeriod.Hours())
	case used.AddressUploadCount >= q.UploadsPerAddress:
		return fmt.Errorf("%w: %d uploads from one address in %.0f hours", ErrQuotaExceeded, q.UploadsPerAddress, QuotaPeriod.Hours())
	case used.TotalBytes+byteCount > q.TotalBytes:
		return fmt.Errorf("%w: the server's logo storage is full", ErrQuotaExceeded)
	}
	return nil
}
