package testsupport

import (
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"wingcue/server/dev/standin"
	"wingcue/server/internal/config"
)

// Mailbox is an SMTP server that keeps what it accepts.
type Mailbox struct {
	Settings config.Mail
	// While IsRefusing is set, each mail fails and increments RefusalCount.
	IsRefusing   atomic.Bool
	RefusalCount atomic.Int64

	mutex sync.Mutex
	mails []standin.Mail
}

// StartMailbox starts a Mailbox on a free port.
func StartMailbox(t *testing.T) *Mailbox {
	mailbox := &Mailbox{}
	server, err := standin.StartSMTP(mailbox.receiveMail)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	mailbox.Settings = server.Settings
	return mailbox
}

// ListMails returns the accepted mails, oldest first.
func (m *Mailbox) ListMails() []standin.Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.mails)
}

// WaitForMail returns the first accepted mail.
func (m *Mailbox) WaitForMail(t *testing.T) standin.Mail {
	require.Eventually(t, func() bool { return len(m.ListMails()) > 0 }, WaitTimeout, PollInterval)
	return m.ListMails()[0]
}

func (m *Mailbox) receiveMail(mail standin.Mail) error {
	if m.IsRefusing.Load() {
		m.RefusalCount.Add(1)
		return errors.New("mailbox is refusing mail")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = append(m.mails, mail)
	return nil
}
