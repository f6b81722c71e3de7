"""Learns how English letters sound: one decision tree per letter, from CMUdict.

usage: fitSpelling.py

Common words weigh more, so the trees memorise their irregular spellings. It also lists the
commonest words.
Needs the `pocketsphinx` and `scikit-learn` Python packages.
"""

import json
import math
import re
from collections import Counter, defaultdict

import numpy
from pocketsphinx import Config, LogMath, NGramModel
from sklearn.tree import DecisionTreeClassifier

# Both as in src/core/search/sound/pronounce.ts.
PHONES = (
    "AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K "
    "L M N NG OW OY P R S SH T TH UH UW V W Y Z ZH"
).split()
OFFSETS = [-4, -3, -2, -1, 1, 2, 3, 4, 5]

FIRST_PHONE_CODE = ord("A")
LETTERS = "abcdefghijklmnopqrstuvwxyz'"
# What a tree may ask of a neighbour: is it this letter, beyond the word, or any vowel?
QUESTIONS = {**{letter: letter for letter in LETTERS}, " ": " ", "*": "aeiouy"}
WORD_COUNT = 45000
SMALLEST_GAIN = 1.6
COMMON_WORD_COUNT = 6000


def read_words():
    config, log = Config(), LogMath()
    model = NGramModel(config, log, config["lm"])
    words = []
    with open(config["dict"], encoding="utf-8") as lines:
        for word, *phones in map(str.split, lines):
            if re.fullmatch(r"[a-z]+('[a-z]+)?", word):
                words.append((log.log_to_ln(model.prob([word])), word, phones))
    words = sorted(words, reverse=True)[:WORD_COUNT]
    rarest = words[-1][0]
    return [(word, phones, min(40, math.exp(0.45 * (p - rarest))) / 3) for p, word, phones in words]


def align(word, phones, score):
    """Gives each letter none, one or two of the phones; up to four in an abbreviation."""
    longest = 2 if len(phones) < 1.5 * len(word) else 4
    best = {0: (0, [])}
    for letter in word:
        after = {}
        for used, (total, path) in best.items():
            for end in range(used, min(used + longest, len(phones)) + 1):
                sound = tuple(phones[used:end])
                option = (total + score(letter, sound), path + [sound])
                if end not in after or option[0] > after[end][0]:
                    after[end] = option
        best = after
    return best.get(len(phones), (0, []))[1]


def align_all(words):
    counts = Counter(
        (letter, (phone,))
        for word, phones, _ in words
        if len(word) == len(phones)
        for letter, phone in zip(word, phones)
    )
    counts.update({(letter, ()): 300 for letter in LETTERS})
    for sample in (words[::5], words[::5], words):
        score = lambda letter, sound: math.log(counts[letter, sound] + 0.1 ** len(sound))
        aligned = [(word, align(word, phones, score), weight) for word, phones, weight in sample]
        counts = Counter(pair for word, sounds, _ in aligned for pair in zip(word, sounds))
    return aligned


def write_tree(fitted, node=0):
    """A question is an offset's index and a letter, then yes and no. A leaf is phones and a dot."""
    tree = fitted.tree_
    if tree.children_left[node] < 0:
        return fitted.classes_[tree.value[node].argmax()] + "."
    yes = write_tree(fitted, tree.children_right[node])
    no = write_tree(fitted, tree.children_left[node])
    offset, question = divmod(tree.feature[node], len(QUESTIONS))
    return yes if yes == no else f"{offset}{list(QUESTIONS)[question]}{yes}{no}"


def save(name, value):
    with open(f"src/core/search/sound/fitted/{name}.json", "w", encoding="utf-8") as file:
        print(json.dumps(value, indent=2), file=file)


words = read_words()
save("commonWords", " ".join(word for word, _, _ in words[:COMMON_WORD_COUNT]))

examples = defaultdict(list)
answers = {letter: [letter in group for group in QUESTIONS.values()] for letter in LETTERS + " "}
for word, sounds, weight in align_all(words):
    padded = f"     {word}     "
    for at, sound in enumerate(sounds, 5):
        context = [answer for offset in OFFSETS for answer in answers[padded[at + offset]]]
        label = "".join(chr(FIRST_PHONE_CODE + PHONES.index(phone)) for phone in sound)
        examples[padded[at]].append((numpy.array(context), label, weight))

trees = {}
for letter in LETTERS:
    contexts, labels, weights = zip(*examples[letter])
    learner = DecisionTreeClassifier(
        criterion="entropy", min_impurity_decrease=SMALLEST_GAIN / sum(weights), random_state=1
    )
    trees[letter] = write_tree(learner.fit(contexts, labels, weights))
save("spellingTrees", trees)
