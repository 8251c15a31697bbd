// Package standin runs S3 and SMTP servers in the process, on free loopback
// ports, for the dev entry and the tests. They keep their data in memory.
package standin

import (
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"wingcue/server/internal/config"
)

const bucketName = "wingcue"

// S3 is a running S3 server with one empty bucket.
type S3 struct {
	Settings config.S3
	Close    func()
}

// StartS3 starts a server that accepts any credentials.
func StartS3() (S3, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return S3{}, err
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return S3{
		Settings: config.S3{
			Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "unused", SecretAccessKey: "unused",
		},
		Close: server.Close,
	}, nil
}
