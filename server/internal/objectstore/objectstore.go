// Package objectstore keeps files in one bucket of an S3-compatible store.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"wingcue/server/internal/config"
)

// ErrNotFound means that no object has the key.
var ErrNotFound = errors.New("object not found")

// Store is one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// NewClient returns a client that uses only settings. The SDK's default
// credential chain is avoided, because it contacts the instance metadata address.
func NewClient(settings config.S3) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: aws.String(settings.Endpoint),
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle: true,
		// Clients and jobs retry on their own, so an outage is reported at once.
		RetryMaxAttempts: 1,
		// Several S3-compatible stores do not implement trailing checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// New returns the Store of an existing bucket. It makes no request.
func New(settings config.S3) *Store {
	return &Store{client: NewClient(settings), bucket: aws.String(settings.Bucket)}
}

// PutObject stores content under key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	return err
}

// OpenObject returns the content of key, or ErrNotFound. The caller closes it.
func (s *Store) OpenObject(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("%w: %s", ErrNotFound, key)
	}
	if err != nil {
		return nil, err
	}
	return output.Body, nil
}

// DeleteObject deletes key. A missing key is not an error.
func (s *Store) DeleteObject(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return err
}
