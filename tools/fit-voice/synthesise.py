"""Makes training requests: Flite says a song's name, and PocketSphinx writes down what it hears.

usage: synthesise.py CATALOGUE.jsonl [TEST_ROWS.jsonl ...] > pairs.jsonl

Songs that the test rows ask for are left out. It runs until stopped or out of songs.
Needs the `flite` program and the `pocketsphinx` Python package.
"""

import json
import random
import re
import subprocess
import sys
import tempfile
import wave
from itertools import islice

from pocketsphinx import Decoder


def read_lines(path):
    with open(path, encoding="utf-8") as lines:
        return [json.loads(line) for line in lines]


def request_for(song):
    name = re.sub(r"\(.*?\)|\[.*?\]| - .*|/.*", "", song["title"])
    if random.random() < 0.35:
        name += " by " + re.split(r"(?i) feat| with |,|/|\(", song["artist"])[0]
    return " ".join(["play", *re.findall(r"[\w']+", name.lower().replace("&", " and "))])


def transcribe(decoder, text, voice):
    with tempfile.NamedTemporaryFile(suffix=".wav") as sound:
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", sound.name], check=True)
        with wave.open(sound.name) as samples:
            decoder.start_utt()
            decoder.process_raw(samples.readframes(samples.getnframes()), full_utt=True)
            decoder.end_utt()
    guesses = [decoder.hyp(), *islice(decoder.nbest() or [], 30)]
    return list(dict.fromkeys(guess.hypstr for guess in guesses if guess))[:5]


random.seed(1)
tested = {song for path in sys.argv[2:] for row in read_lines(path) for song in row["accept"]}
songs = [song for song in read_lines(sys.argv[1]) if song["id"] not in tested]
random.shuffle(songs)
recogniser = Decoder(samprate=16000, loglevel="FATAL")
for song in songs:
    said = request_for(song)
    if said.isascii():
        heard = transcribe(recogniser, said, random.choice(["awb", "rms", "slt"]))
        print(json.dumps({"song": song["id"], "said": said, "heard": heard}), flush=True)
