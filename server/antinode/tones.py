"""The tones bundled with the app, whose tests compare its data with `ToneId`."""

from enum import StrEnum


class ToneId(StrEnum):
    SOLFEGGIO_396 = "solfeggio-396"
    SOLFEGGIO_417 = "solfeggio-417"
    SOLFEGGIO_528 = "solfeggio-528"
    SOLFEGGIO_639 = "solfeggio-639"
    SOLFEGGIO_741 = "solfeggio-741"
    SOLFEGGIO_852 = "solfeggio-852"
    CHAKRA_ROOT = "chakra-root"
    CHAKRA_SACRAL = "chakra-sacral"
    CHAKRA_SOLAR_PLEXUS = "chakra-solar-plexus"
    CHAKRA_HEART = "chakra-heart"
    CHAKRA_THROAT = "chakra-throat"
    CHAKRA_THIRD_EYE = "chakra-third-eye"
    CHAKRA_CROWN = "chakra-crown"
    DNA_HYDROGEN = "dna-hydrogen"
    DNA_OXYGEN = "dna-oxygen"
    DNA_LAYERED = "dna-layered"
    PARASITE_465 = "parasite-465"
    PARASITE_728 = "parasite-728"
    PARASITE_784 = "parasite-784"
    PARASITE_880 = "parasite-880"
    PARASITE_1552 = "parasite-1552"
    PARASITE_2128 = "parasite-2128"
    MOOD_174 = "mood-174"
    MOOD_285 = "mood-285"
    MOOD_432 = "mood-432"
    MOOD_963 = "mood-963"
    MOSQUITO_15000 = "mosquito-15000"
    MOSQUITO_18000 = "mosquito-18000"
    PET_REPEL_16000 = "pet-repel-16000"
    PET_REPEL_19000 = "pet-repel-19000"


class Waveform(StrEnum):
    SINE = "sine"
    SQUARE = "square"
    TRIANGLE = "triangle"
