"""Keys and X.509 certificates, generated for each test run."""

from dataclasses import dataclass
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
APPLE_RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")


@dataclass
class Signer:
    key: object
    certificate: x509.Certificate


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def create_signer(name, key, issuer=None, is_authority=False, extensions=()):
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_key = issuer.key if issuer else key
    key_usage = x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    for extension in (
        x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
        *extensions,
    ):
        builder = builder.add_extension(extension, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


def create_apple_chain(ocsp_url):
    """Return the leaf, the intermediate and the root, with the extensions that Apple's have."""
    ocsp_location = x509.UniformResourceIdentifier(ocsp_url)
    ocsp_access = x509.AuthorityInformationAccess(
        [x509.AccessDescription(x509.AuthorityInformationAccessOID.OCSP, ocsp_location)]
    )

    def list_extensions(oid):
        return [x509.UnrecognizedExtension(oid, b"\x05\x00"), ocsp_access]

    root = create_signer("Test Root", generate_ec_key(), is_authority=True)
    intermediate = create_signer(
        "Test Intermediate",
        generate_ec_key(),
        issuer=root,
        is_authority=True,
        extensions=list_extensions(APPLE_INTERMEDIATE_OID),
    )
    leaf = create_signer(
        "Test Receipt Signer",
        generate_ec_key(),
        issuer=intermediate,
        extensions=list_extensions(APPLE_RECEIPT_SIGNER_OID),
    )
    return leaf, intermediate, root
