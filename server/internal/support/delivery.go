package support

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"wingcue/server/internal/mailer"
	"wingcue/server/internal/objectstore"
)

// ListUndeliveredIDs returns the ids of the requests that await delivery.
func (s *Service) ListUndeliveredIDs(ctx context.Context) ([]string, error) {
	var ids []string
	err := s.db.WithContext(ctx).Model(&record{}).Where("delivered_at IS NULL").Order("created_at").Pluck("id", &ids).Error
	return ids, err
}

// DeliverRequest mails the request with id, unless it is delivered or expired.
// A crash between the send and the update repeats the mail, with one Message-ID.
func (s *Service) DeliverRequest(ctx context.Context, id string) error {
	db := s.db.WithContext(ctx)
	var row record
	err := db.Where("id = ? AND delivered_at IS NULL", id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	attachments, err := s.readAttachments(ctx, row)
	if err != nil {
		return err
	}
	err = s.mailer.SendMessage(ctx, mailer.Message{
		ID:          row.ID,
		Subject:     "Wingcue support request " + row.ID,
		Body:        formatBody(row),
		ReplyTo:     row.ReplyTo,
		Attachments: attachments,
	})
	if err != nil {
		return err
	}
	return db.Model(&row).Update("delivered_at", time.Now()).Error
}

// readAttachments omits diagnostics that no longer exist, since no retry would
// restore them and the message must still arrive.
func (s *Service) readAttachments(ctx context.Context, row record) ([]mailer.Attachment, error) {
	if !row.HasDiagnostics || s.objects == nil {
		return nil, nil
	}
	object, err := s.objects.OpenObject(ctx, row.getDiagnosticsKey())
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	return []mailer.Attachment{{Name: "diagnostics.txt", Content: content}}, err
}

func formatBody(row record) string {
	replyTo := row.ReplyTo
	if replyTo == "" {
		replyTo = "none given"
	}
	return fmt.Sprintf("Received: %s\nApp version: %s\nReply address: %s\n\n%s\n",
		row.CreatedAt.UTC().Format(time.RFC3339), row.AppVersion, replyTo, row.Message)
}
