// Command redis serves an in-memory Redis stand-in until it is killed, so that
// tests of several nodes need no Redis installation.
package main

import (
	"flag"
	"log"

	"github.com/alicebob/miniredis/v2"
)

func main() {
	address := flag.String("address", "127.0.0.1:6379", "TCP address to listen on")
	flag.Parse()

	if err := miniredis.NewMiniRedis().StartAddr(*address); err != nil {
		log.Fatalf("listen on %s: %v", *address, err)
	}
	select {}
}
