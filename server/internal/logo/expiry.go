package logo

import (
	"context"
	"time"
)

// RetentionDays is how long a logo is kept after it was last fetched.
const RetentionDays = 180

// DeleteExpired erases each uploader that no quota counts any more, and deletes
// the logos that have passed RetentionDays. Several nodes may run it at once.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	db := s.db.WithContext(ctx)
	err := db.Model(&record{}).
		Where("created_at <= ? AND uploader_id <> ''", now.Add(-QuotaPeriod)).
		Updates(map[string]any{"uploader_id": "", "uploader_address": ""}).Error
	if err != nil {
		return err
	}

	var rows []record
	if err := db.Where("last_fetched_at < ?", now.AddDate(0, 0, -RetentionDays)).Find(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		// The object goes first: while the row exists, the next run tries again.
		if err := s.objects.DeleteObject(ctx, row.ObjectKey); err != nil {
			return err
		}
		if err := db.Delete(&row).Error; err != nil {
			return err
		}
	}
	return nil
}
