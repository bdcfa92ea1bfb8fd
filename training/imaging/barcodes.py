"""Generates the ink of bar codes and matrix codes."""

import random
import string

import cv2
import numpy as np
import zxingcpp
from cv2.typing import MatLike

from imaging.textures import choose_log_uniform

MODULE_SIZE = 4
MATRIX_FORMATS = ["QRCode"] * 3 + ["DataMatrix"] * 3 + ["PDF417"] * 3 + ["Aztec"]
TEXT_FORMATS = ["Code128", "Code128", "Code39", "Code39", "Code93"]
DIGIT_COUNTS = {"EAN13": 12, "UPCA": 11, "EAN8": 7, "ITF": 14, "Code128": 20}


def encode_modules(format_name: str, alphabet: str, length: int) -> MatLike:
    content = "".join(random.choices(alphabet, k=length))
    barcode = zxingcpp.create_barcode(content, getattr(zxingcpp.BarcodeFormat, format_name))
    return 255 - np.array(zxingcpp.write_barcode_to_image(barcode, add_quiet_zones=False))


def enlarge_modules(modules: MatLike) -> MatLike:
    return modules.repeat(MODULE_SIZE, 0).repeat(MODULE_SIZE, 1)


def generate_matrix_code() -> MatLike:
    format_name = random.choice(MATRIX_FORMATS)
    alphabet = string.ascii_letters + string.digits + " -/"
    ink = enlarge_modules(encode_modules(format_name, alphabet, round(choose_log_uniform(5, 260))))
    if format_name == "PDF417":
        return cv2.resize(ink, None, None, 1, random.uniform(0.65, 1.5), cv2.INTER_NEAREST)
    if format_name == "QRCode" and random.random() < 0.15:
        ink[::MODULE_SIZE] = ink[:, ::MODULE_SIZE] = 0
    if format_name == "QRCode" and random.random() < 0.15:
        cv2.circle(ink, (len(ink) // 2,) * 2, len(ink) // 7, (random.choice([0, 150, 255]),), -1)
    return 255 - np.pad(ink, MODULE_SIZE) if random.random() < 0.04 else ink


def generate_mail_mark() -> MatLike:
    """Return a matrix code of the smallest kind, as in the margin of a mailed statement."""
    format_name = random.choice(["DataMatrix", "DataMatrix", "QRCode"])
    modules = encode_modules(format_name, string.digits, random.randint(8, 40))
    return modules.repeat(MODULE_SIZE - 1, 0).repeat(MODULE_SIZE - 1, 1)


def generate_linear_code() -> MatLike:
    if random.random() < 0.55:
        alphabet = string.ascii_uppercase + string.digits * 3
        modules = encode_modules(random.choice(TEXT_FORMATS), alphabet, random.randint(4, 16))
    else:
        format_name, digit_count = random.choice(list(DIGIT_COUNTS.items()))
        modules = encode_modules(format_name, string.digits, digit_count)
    bars = modules[len(modules) // 2]
    return enlarge_modules(np.tile(bars, (round(choose_log_uniform(9, 80)), 1)))


def generate_postal_code() -> MatLike:
    """Return the bars above a mailing address, which encode the delivery point."""
    modules = np.zeros((7, 130), np.uint8)
    bottoms = random.choice([[5, 7], [5, 7], [7]])
    for x in range(0, 130, 2):
        modules[random.choice([0, 3]) : random.choice(bottoms), x] = 255
    return cv2.resize(enlarge_modules(modules), None, None, 1.5, 1.5, cv2.INTER_NEAREST)


def generate_barcode() -> MatLike:
    generators = [
        generate_matrix_code,
        generate_linear_code,
        generate_mail_mark,
        generate_postal_code,
    ]
    return random.choices(generators, [10, 6, 6, 1])[0]()
