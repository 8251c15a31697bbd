package support_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wingcue/server/api"
	"wingcue/server/internal/mailer"
	"wingcue/server/internal/support"
	"wingcue/server/internal/testsupport"
)

type fixture struct {
	*support.Service
	db      *gorm.DB
	bucket  testsupport.Bucket
	mailbox *testsupport.Mailbox
}

func newFixture(t *testing.T) fixture {
	db, bucket, mailbox := testsupport.OpenMigratedDatabase(t), testsupport.CreateBucket(t), testsupport.StartMailbox(t)
	return fixture{support.NewService(db, bucket.Store, mailer.New(mailbox.Settings)), db, bucket, mailbox}
}

func (f fixture) storeValidRequest(t *testing.T, request api.SupportRequest) string {
	id, err := f.StoreRequest(t.Context(), request)
	require.NoError(t, err)
	return id
}

func newRequestWithDiagnostics() api.SupportRequest {
	request := testsupport.NewSupportRequest()
	request.Diagnostics = new("socket closed: 1006")
	return request
}

func TestInvalidFieldIsNamed(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		fieldName string
		change    func(*api.SupportRequest)
	}{
		{"id", func(r *api.SupportRequest) { r.ID = "1" }},
		{"message", func(r *api.SupportRequest) { r.Message = " \n" }},
		{"message", func(r *api.SupportRequest) { r.Message = strings.Repeat("a", 5001) }},
		{"replyTo", func(r *api.SupportRequest) { r.ReplyTo = new("user at example.com") }},
		{"replyTo", func(r *api.SupportRequest) { r.ReplyTo = new("a@example.com\r\nb@example.com") }},
		{"appVersion", func(r *api.SupportRequest) { r.AppVersion = strings.Repeat("1", 101) }},
		{"diagnostics", func(r *api.SupportRequest) { r.Diagnostics = new(strings.Repeat("a", 65537)) }},
	} {
		request := testsupport.NewSupportRequest()
		testCase.change(&request)

		_, err := f.StoreRequest(t.Context(), request)

		assert.ErrorIs(t, err, support.ErrInvalidRequest)
		assert.ErrorContains(t, err, ": "+testCase.fieldName)
	}
}

func TestMessageLengthCountsCodePoints(t *testing.T) {
	request := testsupport.NewSupportRequest()
	request.Message = strings.Repeat("🎭", 5000)

	_, err := newFixture(t).StoreRequest(t.Context(), request)

	assert.NoError(t, err)
}

func TestRepeatedIDKeepsTheFirstRequest(t *testing.T) {
	f := newFixture(t)
	first := newRequestWithDiagnostics()
	f.storeValidRequest(t, first)

	mail := f.storeAndDeliver(t, api.SupportRequest{ID: strings.ToUpper(first.ID), Message: "Second", Diagnostics: new("second")})

	assert.Equal(t, 1, testsupport.CountRows(t, f.db, "support_requests"))
	assert.Contains(t, mail.Body, first.Message)
	assert.Equal(t, *first.Diagnostics, mail.Attachments["diagnostics.txt"])
}

func TestRequestIsNotStoredWithoutItsDiagnostics(t *testing.T) {
	db := testsupport.OpenMigratedDatabase(t)
	for name, service := range map[string]*support.Service{
		"S3 unreachable":    support.NewService(db, testsupport.OpenUnreachableStore(t), nil),
		"S3 not configured": support.NewService(db, nil, nil),
	} {
		_, err := service.StoreRequest(t.Context(), newRequestWithDiagnostics())

		assert.Error(t, err, name)
		assert.Zero(t, testsupport.CountRows(t, db, "support_requests"), name)
	}
}

func TestRequestIsKeptWithinItsRetentionPeriod(t *testing.T) {
	f := newFixture(t)
	f.storeValidRequest(t, newRequestWithDiagnostics())

	require.NoError(t, f.DeleteExpired(t.Context(), time.Now().AddDate(0, 0, support.RetentionDays-1)))

	assert.Equal(t, 1, testsupport.CountRows(t, f.db, "support_requests"))
}

func TestExpiryDeletesTheRowAndTheDiagnostics(t *testing.T) {
	f := newFixture(t)
	f.storeValidRequest(t, newRequestWithDiagnostics())

	require.NoError(t, f.DeleteExpired(t.Context(), time.Now().AddDate(0, 0, support.RetentionDays+1)))

	assert.Zero(t, testsupport.CountRows(t, f.db, "support_requests"))
	assert.Empty(t, f.bucket.ListKeys(t))
}
