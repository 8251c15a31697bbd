// Package mailer sends mail to the operator's configured address, and to no other.
package mailer

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"wingcue/server/internal/config"
)

const smtpTimeout = 15 * time.Second

// Message is a plain-text mail.
type Message struct {
	// ID makes the Message-ID stable, so that a mailbox can discard a duplicate.
	ID      string
	Subject string
	Body    string
	// ReplyTo is optional.
	ReplyTo     string
	Attachments []Attachment
}

// Attachment is a text file.
type Attachment struct {
	Name    string
	Content []byte
}

// Mailer opens one SMTP connection for each message.
type Mailer struct {
	settings config.Mail
}

// New returns a Mailer. It makes no connection.
func New(settings config.Mail) *Mailer {
	return &Mailer{settings: settings}
}

// SendMessage returns nil once the SMTP server has accepted message.
func (m *Mailer) SendMessage(ctx context.Context, message Message) error {
	encoded, err := m.encodeMessage(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	client, err := mail.NewClient(m.settings.Host, m.getClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (m *Mailer) encodeMessage(message Message) (*mail.Msg, error) {
	encoded := mail.NewMsg()
	encoded.SetMessageIDWithValue(message.ID + "@wingcue")
	encoded.Subject(message.Subject)
	encoded.SetBodyString(mail.TypeTextPlain, message.Body)
	errs := []error{encoded.From(m.settings.From), encoded.To(m.settings.To)}
	if message.ReplyTo != "" {
		errs = append(errs, encoded.ReplyTo(message.ReplyTo))
	}
	for _, attachment := range message.Attachments {
		errs = append(errs, encoded.AttachReader(attachment.Name, bytes.NewReader(attachment.Content),
			mail.WithFileContentType(mail.TypeTextPlain)))
	}
	return encoded, errors.Join(errs...)
}

func (m *Mailer) getClientOptions() []mail.Option {
	// The default policy is mandatory STARTTLS.
	options := []mail.Option{mail.WithPort(m.settings.Port), mail.WithTimeout(smtpTimeout)}
	switch m.settings.Security {
	case config.SMTPSecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if m.settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.settings.Username), mail.WithPassword(m.settings.Password))
	}
	return options
}
