package httpapi

import (
	"net/http"

	"stacktally/server/internal/api"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/files"
	"stacktally/server/internal/problem"
)

// UploadFile implements PUT /files/{sha256}.
func (s *Server) UploadFile(w http.ResponseWriter, r *http.Request, hash string, params api.UploadFileParams) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		if err := s.validateHash(hash); err != nil {
			return err
		}
		content, err := readBody(w, r, files.MaxFileBytes)
		if err != nil {
			return err
		}
		upload := files.Upload{AccountID: session.AccountID, Generation: params.Generation, SHA256: hash, Content: content}
		return writeNoContent(w, s.Files.Upload(r.Context(), upload))
	})
}

// DownloadFile implements GET /files/{sha256}.
func (s *Server) DownloadFile(w http.ResponseWriter, r *http.Request, hash string) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		if err := s.validateHash(hash); err != nil {
			return err
		}
		file, err := s.Files.Download(r.Context(), session.AccountID, hash)
		if err != nil {
			return err
		}
		writeBody(w, http.StatusOK, file.ContentType, file.Content)
		return nil
	})
}

func (s *Server) validateHash(hash string) error {
	if s.Validator.Validate("Sha256", hash) != nil {
		return problem.NewInvalidRequest("sha256 must be 64 lowercase hexadecimal digits")
	}
	return nil
}
