package support_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/dev/standin"
	"wingcue/server/internal/config"
	"wingcue/server/internal/mailer"
	"wingcue/server/internal/support"
	"wingcue/server/internal/testsupport"
)

func (f fixture) storeAndDeliver(t *testing.T, request api.SupportRequest) standin.Mail {
	require.NoError(t, f.DeliverRequest(t.Context(), f.storeValidRequest(t, request)))
	return f.mailbox.WaitForMail(t)
}

func TestMailGoesOnlyToTheOperator(t *testing.T) {
	f := newFixture(t)
	request := testsupport.NewSupportRequest()
	request.ReplyTo = new(" user@example.org ")

	mail := f.storeAndDeliver(t, request)

	assert.Equal(t, []string{f.mailbox.Settings.To}, mail.Recipients)
	assert.Equal(t, "<user@example.org>", mail.Header.Get("Reply-To"))
}

func TestMessageArrivesAsPlainTextWithoutNUL(t *testing.T) {
	request := testsupport.NewSupportRequest()
	request.Message = "Écran <b>noir</b> 🎭\x00 = 100%"

	mail := newFixture(t).storeAndDeliver(t, request)

	assert.Contains(t, mail.Header.Get("Content-Type"), "text/plain")
	assert.Contains(t, mail.Body, "Écran <b>noir</b> 🎭 = 100%")
}

func TestDiagnosticsAreAttached(t *testing.T) {
	request := newRequestWithDiagnostics()

	mail := newFixture(t).storeAndDeliver(t, request)

	assert.Equal(t, map[string]string{"diagnostics.txt": *request.Diagnostics}, mail.Attachments)
}

func TestMessageArrivesWhenItsDiagnosticsAreLost(t *testing.T) {
	f := newFixture(t)
	request := newRequestWithDiagnostics()
	id := f.storeValidRequest(t, request)
	f.bucket.DeleteAllObjects(t)

	require.NoError(t, f.DeliverRequest(t.Context(), id))

	assert.Contains(t, f.mailbox.WaitForMail(t).Body, request.Message)
}

func TestDeliveredRequestIsNotMailedAgain(t *testing.T) {
	f := newFixture(t)
	request := testsupport.NewSupportRequest()

	f.storeAndDeliver(t, request)
	f.storeAndDeliver(t, request)

	assert.Len(t, f.mailbox.ListMails(), 1)
}

func TestRefusedMailStaysUndelivered(t *testing.T) {
	f := newFixture(t)
	f.storeAndDeliver(t, testsupport.NewSupportRequest())
	id := f.storeValidRequest(t, testsupport.NewSupportRequest())
	f.mailbox.IsRefusing.Store(true)

	require.Error(t, f.DeliverRequest(t.Context(), id))

	ids, err := f.ListUndeliveredIDs(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []string{id}, ids)
}

func TestMailIsNotSentWhenTheRequiredTLSIsMissing(t *testing.T) {
	f := newFixture(t)
	id := f.storeValidRequest(t, testsupport.NewSupportRequest())
	for _, security := range []string{config.SMTPSecurityStartTLS, config.SMTPSecurityTLS} {
		settings := f.mailbox.Settings
		settings.Security = security

		err := support.NewService(f.db, nil, mailer.New(settings)).DeliverRequest(t.Context(), id)

		assert.Error(t, err, security)
	}
	assert.Empty(t, f.mailbox.ListMails())
}
