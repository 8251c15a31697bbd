package main

import (
	"log/slog"

	"github.com/alicebob/miniredis/v2"

	"wingcue/server/dev/standin"
	"wingcue/server/internal/config"
)

// startStandIns starts a stand-in for each service that settings lacks, and
// writes its address to settings.
func startStandIns(settings *config.Config, logger *slog.Logger) (stop func(), err error) {
	var stopFunctions []func()
	if settings.RedisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return nil, err
		}
		settings.RedisURL = "redis://" + redisServer.Addr()
		stopFunctions = append(stopFunctions, redisServer.Close)
	}
	if settings.S3.Endpoint == "" {
		s3Server, err := standin.StartS3()
		if err != nil {
			return nil, err
		}
		settings.S3 = s3Server.Settings
		stopFunctions = append(stopFunctions, s3Server.Close)
	}
	if settings.Mail.Host == "" {
		smtpServer, err := standin.StartSMTP(func(mail standin.Mail) error {
			logger.Info("mail received", "to", mail.Recipients, "reply_to", mail.Header.Get("Reply-To"),
				"subject", mail.Header.Get("Subject"), "body", mail.Body, "attachments", mail.Attachments)
			return nil
		})
		if err != nil {
			return nil, err
		}
		settings.Mail = smtpServer.Settings
		stopFunctions = append(stopFunctions, smtpServer.Close)
	}
	return func() {
		for _, stopStandIn := range stopFunctions {
			stopStandIn()
		}
	}, nil
}
