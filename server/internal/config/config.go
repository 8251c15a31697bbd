// Package config reads and validates the server's environment variables.
package config

import (
	"log/slog"
	"net/netip"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config is a validated configuration. An empty address means that its service
// is not configured.
type Config struct {
	HTTPAddr             string         `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr          string         `env:"METRICS_ADDR"`
	PublicURL            string         `env:"PUBLIC_URL"`
	TokenSigningKey      string         `env:"TOKEN_SIGNING_KEY"`
	LogLevel             slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies       []TrustedProxy `env:"TRUSTED_PROXIES"`
	MaxSocketsPerAddress int            `env:"MAX_SOCKETS_PER_ADDRESS" envDefault:"2000"`
	ShutdownDelay        time.Duration  `env:"SHUTDOWN_DELAY" envDefault:"0s"`
	DatabaseURL          string         `env:"DATABASE_URL"`
	RedisURL             string         `env:"REDIS_URL"`
	LogoStorageLimitMB   int64          `env:"LOGO_STORAGE_LIMIT_MB" envDefault:"5000"`
	S3                   S3
	Mail                 Mail
	Website              Website
	Operator             Operator
}

// S3 is the object store of logos and diagnostics attachments.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// The values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Mail is the SMTP server and the fixed addresses of support mail.
type Mail struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SUPPORT_MAIL_FROM"`
	To       string `env:"SUPPORT_MAIL_TO"`
}

// Website is the browser display, and the links from it to the app.
type Website struct {
	Directory               string   `env:"WEB_DIR"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
	AppleAppID              string   `env:"APPLE_APP_ID"`
	AndroidPackageName      string   `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Operator is who the legal pages name as responsible for this server.
type Operator struct {
	Name  string `env:"OPERATOR_NAME"`
	Email string `env:"OPERATOR_EMAIL"`
}

// TrustedProxy is an address range, written in CIDR notation or as one address.
type TrustedProxy struct{ netip.Prefix }

// UnmarshalText implements encoding.TextUnmarshaler.
func (p *TrustedProxy) UnmarshalText(text []byte) error {
	value := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(value); err == nil {
		p.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	return p.Prefix.UnmarshalText([]byte(value))
}

// Load reports every variable that does not parse, or else every invalid one.
// Its errors quote no value that can hold a secret.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseErrors(err)
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	for index, fingerprint := range config.Website.AndroidCertFingerprints {
		config.Website.AndroidCertFingerprints[index] = strings.ToUpper(strings.TrimSpace(fingerprint))
	}
	return config, config.validate()
}
