use std::sync::Arc;

use rcgen::{BasicConstraints, CertificateParams, CertifiedIssuer, DnType, IsCa, KeyPair};
use tempfile::NamedTempFile;
use tokio_rustls::{
    TlsAcceptor,
    rustls::{ServerConfig, crypto::ring},
};

/// A new certificate authority, and the TLS side of a server at 127.0.0.1 whose certificate it signed.
pub struct TestCertificates {
    pub authority_file: NamedTempFile,
    pub acceptor: TlsAcceptor,
}

impl TestCertificates {
    pub fn generate() -> Self {
        let mut authority_parameters = CertificateParams::default();
        authority_parameters.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
        authority_parameters.distinguished_name.push(DnType::CommonName, "Setfolk test authority");
        let authority =
            CertifiedIssuer::self_signed(authority_parameters, KeyPair::generate().unwrap()).unwrap();
        let authority_file = NamedTempFile::new().unwrap();
        std::fs::write(&authority_file, authority.pem()).unwrap();

        let server_key = KeyPair::generate().unwrap();
        let server_parameters = CertificateParams::new(["127.0.0.1".to_owned()]).unwrap();
        let certificate = server_parameters.signed_by(&server_key, &authority).unwrap();
        #[expect(
            deprecated,
            reason = "the alternative to ring, which lettre and SQLx use, is a large C build"
        )]
        let provider = Arc::new(ring::default_provider());
        let config = ServerConfig::builder_with_provider(provider)
            .with_safe_default_protocol_versions()
            .unwrap()
            .with_no_client_auth()
            .with_single_cert(vec![certificate.into()], server_key.serialize_der().try_into().unwrap())
            .unwrap();
        Self { authority_file, acceptor: Arc::new(config).into() }
    }
}
